import {getDestination} from '@/domain/geo';

import {createFix} from '../../../test/fixtures/flight';
import type {LocationFix} from './aircraftState';
import {
  filterFix,
  getSignalStatus,
  INITIAL_RECEIVER_STATE,
  type ReceiverState,
} from './receiver';

const START = {lat: 52, lon: 20};

/** A fix of the eastbound flight, moved north by `errorNm`. */
function createFixAt(second: number, errorNm: number = 0): LocationFix {
  return createFix(
    getDestination(getDestination(START, 90, second / 30), 0, errorNm),
    second * 1000,
  );
}

function receiveFixes(...fixes: LocationFix[]): ReceiverState {
  return fixes.reduce(
    (state, fix) => filterFix(state, fix, fix.timeMs),
    INITIAL_RECEIVER_STATE,
  );
}

it('ignores one fix 40 NM away', () => {
  expect(
    receiveFixes(createFixAt(0), createFixAt(1, 40)).accepted?.fix,
  ).toEqual(createFixAt(0));
});

it('continues with the first good fix after a jump', () => {
  const {accepted} = receiveFixes(
    createFixAt(0),
    createFixAt(1, 40),
    createFixAt(2),
  );
  expect(accepted).toMatchObject({fix: createFixAt(2), isContinuous: true});
});

it('recovers from a wrong first fix when five fixes agree', () => {
  const fixes = [
    createFixAt(0, 40),
    ...[1, 2, 3, 4].map(second => createFixAt(second)),
  ];
  expect(receiveFixes(...fixes).accepted?.fix).toEqual(fixes[0]);
  expect(receiveFixes(...fixes, createFixAt(5)).accepted).toMatchObject({
    fix: createFixAt(5),
    isContinuous: false,
  });
});

it('accepts none of a series of scattered fixes', () => {
  const scattered = [1, 2, 3, 4, 5, 6, 7].map(second =>
    createFixAt(second, second % 2 ? 40 : -25),
  );
  expect(receiveFixes(createFixAt(0), ...scattered).accepted?.fix).toEqual(
    createFixAt(0),
  );
});

it('rejects a fix with poor accuracy', () => {
  expect(receiveFixes({...createFixAt(0), accuracyM: 101}).accepted).toBeNull();
});

it('does not count a repeated fix as new', () => {
  const state = receiveFixes(createFixAt(0));
  expect(filterFix(state, createFixAt(0), 9000)).toBe(state);
});

it("recovers after the receiver's clock steps back", () => {
  const fixes = [100, 1, 2, 3, 4, 5].map(second => createFixAt(second));
  expect(receiveFixes(...fixes).accepted?.fix).toEqual(createFixAt(5));
});

it('accepts the first fix after an outage and marks the gap', () => {
  expect(receiveFixes(createFixAt(0), createFixAt(300)).accepted).toMatchObject(
    {fix: createFixAt(300), isContinuous: false},
  );
});

it.each([
  [4999, 'LIVE'],
  [5000, 'STALE'],
  [19_999, 'STALE'],
  [20_000, 'LOST'],
])('rates a fix of %d ms ago as %s', (nowMs, expected) => {
  expect(getSignalStatus(receiveFixes(createFixAt(0)), 0, nowMs)).toBe(
    expected,
  );
});

it.each([
  [19_999, 'ACQUIRING'],
  [20_000, 'LOST'],
])('rates %d ms without any fix as %s', (nowMs, expected) => {
  expect(getSignalStatus(INITIAL_RECEIVER_STATE, 0, nowMs)).toBe(expected);
});
