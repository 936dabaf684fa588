import {getStackFrames} from './stackFrames';

function createError(message: string, frames: string[]): Error {
  const error = new Error(message);
  error.stack = [
    `Error: ${message}`,
    ...frames.map(frame => `    at ${frame}`),
  ].join('\n');
  return error;
}

it('keeps the function, file, line and column of a Hermes frame', () => {
  const error = createError('failed', [
    'buildLegs (address at index.android.bundle:1:80412)',
  ]);
  expect(getStackFrames(error)).toEqual([
    'buildLegs (index.android.bundle:1:80412)',
  ]);
});

it('omits the message, also a line of it that looks like a frame', () => {
  const error = createError('pilot@example.com\n    at 52.1656 20.9671:1:2', [
    'run (main.jsbundle:1:5)',
  ]);
  expect(getStackFrames(error)).toEqual(['run (main.jsbundle:1:5)']);
});

it('omits the directory and the query of the bundle', () => {
  const error = createError('failed', [
    '/var/containers/4F1C-77AB/Trawers.app/main.jsbundle?device=a/b:3:9',
  ]);
  expect(getStackFrames(error)).toEqual(['anonymous (main.jsbundle:3:9)']);
});

it('returns no frames for an error without a stack', () => {
  expect(getStackFrames({name: 'Error', message: 'failed'})).toEqual([]);
});
