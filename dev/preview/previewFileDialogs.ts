import type {PickedFile, SharedFile} from '@/platform/PlatformServices';

export function pickFile(): Promise<PickedFile | null> {
  const input = document.createElement('input');
  input.type = 'file';
  return new Promise(resolve => {
    input.oncancel = () => resolve(null);
    input.onchange = () => {
      const file = input.files![0];
      resolve({
        name: file.name,
        sizeBytes: file.size,
        readBytes: async () => new Uint8Array(await file.arrayBuffer()),
      });
    };
    input.click();
  });
}

/** The share sheet's stand-in is a download. */
export async function saveFile({
  name,
  mimeType,
  text,
}: SharedFile): Promise<void> {
  const link = document.createElement('a');
  link.download = name;
  link.href = `data:${mimeType};charset=utf-8,${encodeURIComponent(text)}`;
  link.click();
}
