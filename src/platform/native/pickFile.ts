import {
  errorCodes,
  isErrorWithCode,
  keepLocalCopy,
  pick,
  types,
} from '@react-native-documents/picker';

import type {PickedFile} from '../PlatformServices';
import {readBytes} from './readBytes';

/** A provider's `content://` URI is not a file path, so the file is copied to the cache directory first. */
async function readPickedBytes(uri: string): Promise<Uint8Array> {
  const [copy] = await keepLocalCopy({
    files: [{uri, fileName: 'import'}],
    destination: 'cachesDirectory',
  });
  if (copy.status === 'error') {
    throw new Error(`Could not copy the picked file: ${copy.copyError}`);
  }
  return readBytes(decodeURIComponent(copy.localUri.replace('file://', '')));
}

export async function pickFile(): Promise<PickedFile | null> {
  try {
    // Flight plan formats have no registered MIME types.
    const [file] = await pick({type: [types.allFiles]});
    return {
      name: file.name ?? '',
      sizeBytes: file.size ?? 0,
      readBytes: () => readPickedBytes(file.uri),
    };
  } catch (error) {
    if (
      isErrorWithCode(error) &&
      error.code === errorCodes.OPERATION_CANCELED
    ) {
      return null;
    }
    throw error;
  }
}
