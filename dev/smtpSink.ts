import {once} from 'node:events';
import type {AddressInfo} from 'node:net';
import {buffer} from 'node:stream/consumers';

import PostalMime from 'postal-mime';
import {SMTPServer} from 'smtp-server';

import {LOOPBACK_HOST, type RunningService} from './fakeHttp/listen';

/** Accepts any mail, delivers none, and passes each six-digit sign-in code to `onCode`. */
export async function startSmtpSink(
  port: number,
  onCode: (email: string, code: string) => void,
): Promise<RunningService> {
  const sink = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    closeTimeout: 100,
    onData: async (stream, {envelope}, finish) => {
      const {text} = await PostalMime.parse(await buffer(stream));
      const code = text?.match(/\b\d{6}\b/)?.[0];
      if (code) {
        envelope.rcptTo.forEach(({address}) => onCode(address, code));
      }
      finish();
    },
  });
  sink.on('error', error => console.error(`SMTP sink: ${error.message}`));
  const server = sink.listen(port, LOOPBACK_HOST);
  await once(server, 'listening');
  return {
    port: (server.address() as AddressInfo).port,
    stop: () => new Promise(resolve => sink.close(resolve)),
  };
}
