import {useQuery, type UseQueryResult, skipToken} from '@tanstack/react-query';

import type {SigwxChart} from '@/generated';
import type {PlatformServices} from '@/platform/PlatformServices';
import {usePlatformServices} from '@/platform/PlatformServicesContext';

import {STORAGE_DIRECTORIES} from './storageDirectories';

const CHART_DIRECTORY = STORAGE_DIRECTORIES.weatherCharts;
const DOWNLOAD_TIMEOUT_MS = 30_000;

/** Returns the URI of the stored image, and downloads it first if needed. Only the newest image is kept. */
export async function storeSigwxImage(
  {apiUrl, fileStorage}: Pick<PlatformServices, 'apiUrl' | 'fileStorage'>,
  {imageUrl}: SigwxChart,
): Promise<string> {
  // The server names the file by the hash of its content.
  const fileName = imageUrl.slice(imageUrl.lastIndexOf('/') + 1);
  const path = `${CHART_DIRECTORY}/${fileName}`;
  const storedFiles = await fileStorage.listFiles(CHART_DIRECTORY);

  if (!storedFiles.some(file => file.name === fileName)) {
    const controller = new AbortController();
    const timer = setTimeout(() => controller.abort(), DOWNLOAD_TIMEOUT_MS);
    await fileStorage
      .downloadFile(apiUrl + imageUrl, path, {signal: controller.signal})
      .finally(() => clearTimeout(timer));
    await Promise.all(
      storedFiles.map(file =>
        fileStorage.removeFile(`${CHART_DIRECTORY}/${file.name}`),
      ),
    );
  }
  const uri = await fileStorage.getFileUri(path);
  if (uri === null) {
    throw new Error(`Chart image ${path} is missing after its download`);
  }
  return uri;
}

export function useSigwxImage(
  chart: SigwxChart | null | undefined,
): UseQueryResult<string> {
  const services = usePlatformServices();
  return useQuery({
    queryKey: ['sigwxImage', chart?.imageUrl],
    queryFn: chart ? () => storeSigwxImage(services, chart) : skipToken,
    // The pilot can clear stored files in Settings, so each visit checks the file again.
    staleTime: 0,
  });
}
