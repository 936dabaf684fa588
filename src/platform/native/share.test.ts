import {writeFile} from '@dr.pogodin/react-native-fs';
import Share from 'react-native-share';

import {shareFile, shareText} from './share';

jest.mock('@dr.pogodin/react-native-fs', () => ({
  CachesDirectoryPath: '/caches',
  writeFile: jest.fn(),
}));
jest.mock('react-native-share', () => ({open: jest.fn()}));

it('shares a file from the cache directory, which the library exposes to other apps', async () => {
  await shareFile({
    name: 'a b.gpx',
    mimeType: 'application/gpx+xml',
    text: '<gpx/>',
  });

  expect(writeFile).toHaveBeenCalledWith('/caches/a b.gpx', '<gpx/>', 'utf8');
  expect(Share.open).toHaveBeenLastCalledWith(
    expect.objectContaining({
      url: 'file:///caches/a%20b.gpx',
      type: 'application/gpx+xml',
    }),
  );
});

it('does not treat a dismissed share sheet as a failure', async () => {
  await shareText('Briefing', 'text');

  expect(Share.open).toHaveBeenLastCalledWith(
    expect.objectContaining({message: 'text', failOnCancel: false}),
  );
});
