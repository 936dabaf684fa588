import {CachesDirectoryPath, writeFile} from '@dr.pogodin/react-native-fs';
import Share from 'react-native-share';

import type {SharedFile} from '../PlatformServices';

export async function shareText(title: string, text: string): Promise<void> {
  await Share.open({title, subject: title, message: text, failOnCancel: false});
}

export async function shareFile({
  name,
  mimeType,
  text,
}: SharedFile): Promise<void> {
  const absolutePath = `${CachesDirectoryPath}/${name}`;
  await writeFile(absolutePath, text, 'utf8');
  await Share.open({
    url: `file://${encodeURI(absolutePath)}`,
    type: mimeType,
    failOnCancel: false,
  });
}
