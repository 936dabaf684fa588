import {createFakeFileStorage} from '../../test/fakeServices';
import {storeSigwxImage} from './useSigwxImage';

const FIRST_CHART = {
  imageUrl: '/files/first.png',
  validUtc: '2027-01-11T06:00:00Z',
};
const SECOND_CHART = {
  imageUrl: '/files/second.png',
  validUtc: '2027-01-11T12:00:00Z',
};

async function createServicesWithFirstChart() {
  const download = jest.fn(async () => new Uint8Array(1));
  const services = {
    apiUrl: 'http://api.test',
    fileStorage: createFakeFileStorage(download),
  };
  await storeSigwxImage(services, FIRST_CHART);
  return {download, services};
}

describe('storeSigwxImage', () => {
  it('returns a stored image without downloading it again', async () => {
    const {download, services} = await createServicesWithFirstChart();
    expect(await storeSigwxImage(services, FIRST_CHART)).toBe(
      'file:///sigwx/first.png',
    );
    expect(download).toHaveBeenCalledTimes(1);
  });

  it('replaces the previous image', async () => {
    const {services} = await createServicesWithFirstChart();
    await storeSigwxImage(services, SECOND_CHART);
    expect(await services.fileStorage.listFiles('sigwx')).toMatchObject([
      {name: 'second.png'},
    ]);
  });

  it('keeps the previous image when the download fails', async () => {
    const {download, services} = await createServicesWithFirstChart();
    download.mockRejectedValue(new Error('Network Error'));
    await expect(storeSigwxImage(services, SECOND_CHART)).rejects.toThrow(
      'Network Error',
    );
    expect(await services.fileStorage.listFiles('sigwx')).toMatchObject([
      {name: 'first.png'},
    ]);
  });
});
