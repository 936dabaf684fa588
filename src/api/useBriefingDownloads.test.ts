import {act} from '@testing-library/react-native';

import {buildNotamsResponse} from '../../test/fixtures/briefingData';
import {renderHookWithProviders} from '../../test/renderWithProviders';
import {useBriefingDownloads} from './useBriefingDownloads';

describe('useBriefingDownloads', () => {
  it('stores the chart image', async () => {
    const {result, services} = renderHookWithProviders(useBriefingDownloads);
    await act(result.current.chart);
    expect(await services.fileStorage.listFiles('sigwx')).toHaveLength(1);
  });

  it('rejects when the server has never fetched the data', async () => {
    const data = buildNotamsResponse({status: 'NOT_CONFIGURED', asOfUtc: null});
    const {result} = renderHookWithProviders(useBriefingDownloads, {
      routes: {'/notams': () => ({data})},
    });
    await expect(result.current.notam()).rejects.toThrow(
      '/notams has asOfUtc null',
    );
  });
});
