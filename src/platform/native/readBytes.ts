import {readFile} from '@dr.pogodin/react-native-fs';
import {fromBase64} from '@exodus/bytes/base64.js';

export async function readBytes(absolutePath: string): Promise<Uint8Array> {
  return fromBase64(await readFile(absolutePath, 'base64'));
}
