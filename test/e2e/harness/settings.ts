import {LOOPBACK_HOST} from '../../../dev/fakeHttp/listen';
import {getDatabaseUrl} from '../../../dev/stack/database';
import {type PortSetting, readPort} from '../../../dev/stack/ports';

function getLoopbackUrl(setting: PortSetting): string {
  return `http://${LOOPBACK_HOST}:${readPort(setting)}`;
}

/** With `E2E_PREVIEW_URL`, the tests use a running `npm run dev` and start nothing. */
export const IS_STACK_REUSED = Boolean(process.env.E2E_PREVIEW_URL);

export const PREVIEW_URL =
  process.env.E2E_PREVIEW_URL || getLoopbackUrl('E2E_PREVIEW_PORT');
export const CONTROL_URL = `${getLoopbackUrl(IS_STACK_REUSED ? 'PROVIDERS_PORT' : 'E2E_PROVIDERS_PORT')}/control`;
export const API_URL = getLoopbackUrl(
  IS_STACK_REUSED ? 'API_PORT' : 'E2E_API_PORT',
);
export const DATABASE_URL = getDatabaseUrl(IS_STACK_REUSED ? 'sample' : 'e2e');
