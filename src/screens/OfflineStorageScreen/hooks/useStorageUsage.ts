import {useMutation, useQuery} from '@tanstack/react-query';

import {STORAGE_DIRECTORIES} from '@/api/storageDirectories';
import type {FileStorage} from '@/platform/FileStorage';
import {usePlatformServices} from '@/platform/PlatformServicesContext';
import {cacheStorage} from '@/utils/storage';

export type StorageSizes = Record<
  'datasets' | keyof typeof STORAGE_DIRECTORIES,
  number
>;

interface StorageUsage {
  /** In bytes; `undefined` until measured. */
  sizes: StorageSizes | undefined;
  hasFailed: boolean;
  clearDocuments(): void;
}

async function measureDirectory(
  fileStorage: FileStorage,
  directory: string,
): Promise<number> {
  return (await fileStorage.listFiles(directory)).reduce(
    (totalBytes, file) => totalBytes + file.sizeBytes,
    0,
  );
}

/** Only documents can be cleared: the rest is small, and an offline briefing depends on it. */
export function useStorageUsage(): StorageUsage {
  const {fileStorage} = usePlatformServices();
  const {terrain, weatherCharts, documents} = STORAGE_DIRECTORIES;

  const usage = useQuery({
    queryKey: ['storageUsage'],
    staleTime: 0,
    queryFn: async (): Promise<StorageSizes> => ({
      datasets: cacheStorage.byteSize,
      terrain: await measureDirectory(fileStorage, terrain),
      weatherCharts: await measureDirectory(fileStorage, weatherCharts),
      documents: await measureDirectory(fileStorage, documents),
    }),
  });

  const removal = useMutation({
    async mutationFn() {
      const files = await fileStorage.listFiles(documents);
      await Promise.all(
        files.map(file => fileStorage.removeFile(`${documents}/${file.name}`)),
      );
    },
    onSettled: () => usage.refetch(),
  });

  return {
    sizes: usage.data,
    hasFailed: usage.isError || removal.isError,
    clearDocuments: () => removal.mutate(),
  };
}
