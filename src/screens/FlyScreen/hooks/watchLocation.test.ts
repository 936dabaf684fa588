import {FakeLocation} from '../../../../test/FakeLocation';
import {watchLocation} from './watchLocation';

const POLL_INTERVAL_MS = 3000;

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

async function startWatch(location: FakeLocation): Promise<jest.Mock> {
  const onPermission = jest.fn();
  watchLocation(location, jest.fn(), onPermission);
  await jest.advanceTimersByTimeAsync(0);
  return onPermission;
}

it('starts the receiver once the permission is given in Settings', async () => {
  const location = new FakeLocation('DENIED');
  const onPermission = await startWatch(location);
  expect([location.isWatching, onPermission.mock.lastCall]).toEqual([
    false,
    ['DENIED'],
  ]);

  location.permission = 'GRANTED';
  await jest.advanceTimersByTimeAsync(2 * POLL_INTERVAL_MS);

  expect([location.isWatching, onPermission.mock.lastCall]).toEqual([
    true,
    ['GRANTED'],
  ]);
});

it('reports switched-off location until a new watch stops failing', async () => {
  const location = new FakeLocation();
  const onPermission = await startWatch(location);
  for (let attempt = 0; attempt < 3; attempt++) {
    location.emitError('DENIED');
    await jest.advanceTimersByTimeAsync(POLL_INTERVAL_MS);
  }
  expect(onPermission).not.toHaveBeenCalledWith('GRANTED');

  await jest.advanceTimersByTimeAsync(POLL_INTERVAL_MS);

  expect(onPermission).toHaveBeenLastCalledWith('GRANTED');
});

it('starts no receiver when it is stopped during the prompt', async () => {
  const location = new FakeLocation();
  watchLocation(location, jest.fn(), jest.fn())();
  await jest.advanceTimersByTimeAsync(POLL_INTERVAL_MS);
  expect(location.isWatching).toBe(false);
});

it('reports approximate permission when the watch is refused for it', async () => {
  const location = new FakeLocation('APPROXIMATE');
  const onPermission = await startWatch(location);

  location.emitError('DENIED');

  expect(onPermission).toHaveBeenLastCalledWith('APPROXIMATE');
});
