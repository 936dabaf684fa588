import {read, readFile} from '@dr.pogodin/react-native-fs';
import {fromBase64} from '@exodus/bytes/base64.js';

export async function readBytes(
  absolutePath: string,
  maxLength?: number,
): Promise<Uint8Array> {
  return fromBase64(
    maxLength === undefined
      ? await readFile(absolutePath, 'base64')
      : await read(absolutePath, maxLength, 0, 'base64'),
  );
}
