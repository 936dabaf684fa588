import {atom} from 'jotai';
import {Platform} from 'react-native';
import {z} from 'zod';

import {getStackFrames} from '@/domain/diagnostics/stackFrames';
import type {AppPlatform} from '@/generated';
import {zDiagnosticsRequest} from '@/generated/zod.gen';

import {createPersistedAtom} from './persistedAtoms';
import {settingsAtom} from './settings';

const MAX_REPORT_COUNT = 5;

/** Stored before they are sent, because a fatal error ends the process first. */
export const crashReportsAtom = createPersistedAtom(
  'crashReports',
  z.array(zDiagnosticsRequest),
  [],
);

/** Does nothing if the pilot has opted out. */
export const recordCrashAtom = atom(
  null,
  (get, set, thrownValue: unknown, appVersion: string) => {
    if (!get(settingsAtom).diagnosticsOptIn) {
      return;
    }
    const isError = thrownValue instanceof Error;
    const {shape} = zDiagnosticsRequest;
    const report = {
      appVersion,
      platform: Platform.select<AppPlatform>({
        android: 'ANDROID',
        ios: 'IOS',
        default: 'OTHER',
      }),
      errorName: (isError ? thrownValue.name : typeof thrownValue).slice(
        0,
        shape.errorName.maxLength ?? undefined,
      ),
      stack: (isError ? getStackFrames(thrownValue).join('\n') : '').slice(
        0,
        shape.stack.maxLength ?? undefined,
      ),
    };
    set(crashReportsAtom, reports =>
      [...reports, report].slice(-MAX_REPORT_COUNT),
    );
  },
);
