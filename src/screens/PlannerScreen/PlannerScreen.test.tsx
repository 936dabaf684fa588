import Clipboard from '@react-native-clipboard/clipboard';
import {fireEvent, screen, waitFor} from '@testing-library/react-native';
import {createStore} from 'jotai';

import {activeRouteAtom, editRouteAtom} from '@/atoms/route';
import {settingsAtom} from '@/atoms/settings';
import type {Route} from '@/domain/route/route';
import {createAerodromePoint} from '@/domain/route/routePoint';

import {getAerodrome} from '../../../dev/sampleData/aerodromes';
import {pressButton} from '../../../test/pressButton';
import {renderScreen} from '../../../test/renderWithProviders';

/** Returns a function that reads the route being edited. */
async function renderPlanner(
  codes: string[],
  takeOffMs: number | null = null,
): Promise<() => Route> {
  const store = createStore();
  store.set(editRouteAtom, {
    type: 'appendPoints',
    points: codes.map(getAerodrome).map(createAerodromePoint),
  });
  store.set(editRouteAtom, {type: 'setTakeOff', takeOffMs});
  renderScreen('Planner', {store});
  await screen.findByText('Plan flight');
  return () => store.get(activeRouteAtom);
}

function typePoint(text: string): void {
  fireEvent.changeText(
    screen.getByLabelText('Aerodrome, point or coordinates'),
    text,
  );
}

async function enterLegAltitude(text: string): Promise<void> {
  await pressButton(/^Altitude from EPBC/);
  fireEvent.changeText(await screen.findByLabelText('Altitude'), text);
}

it('adds a suggested aerodrome', async () => {
  const getRoute = await renderPlanner(['EPBC']);
  typePoint('maslow');
  await pressButton(/EPKA/);
  expect(getRoute().points.map(point => point.label)).toEqual(['EPBC', 'EPKA']);
});

it('names the unknown point of a pasted route and adds nothing', async () => {
  const getRoute = await renderPlanner([]);
  typePoint('EPBC QQQQQ EPKP');
  await screen.findByText('No aerodrome or point matches “QQQQQ”.');
  fireEvent(
    screen.getByLabelText('Aerodrome, point or coordinates'),
    'submitEditing',
  );
  expect(getRoute().points).toEqual([]);
});

it('warns about a point far from Poland but adds it', async () => {
  const getRoute = await renderPlanner(['EPBC']);
  typePoint('40 20');
  await pressButton(/Add 1 point/);
  expect(getRoute().points).toHaveLength(2);
  expect(screen.getByText('More than 100 NM outside Poland')).toBeOnTheScreen();
});

it('states the values that it uses without an aircraft', async () => {
  await renderPlanner([]);
  expect(
    screen.getByText('No aircraft selected. Using 100 kt and 2,000 ft.'),
  ).toBeOnTheScreen();
});

it('cannot confirm a route of one point', async () => {
  await renderPlanner(['EPBC']);
  expect(screen.getByRole('button', {name: 'Confirm'})).toBeDisabled();
});

it.each([
  ['Apply to this leg', [6500, 2000]],
  ['Apply altitude to all legs', [6500, 6500]],
])('sets a flight level with "%s"', async (buttonName, expectedAltitudesFt) => {
  const getRoute = await renderPlanner(['EPBC', 'EPPT', 'EPKP']);
  await enterLegAltitude('FL65');
  await pressButton(buttonName);
  await waitFor(() =>
    expect(getRoute().legAltitudesFt).toEqual(expectedAltitudesFt),
  );
});

it('refuses an altitude below the limit', async () => {
  const getRoute = await renderPlanner(['EPBC', 'EPPT']);
  await enterLegAltitude('400');
  await pressButton('Apply to this leg');
  await screen.findByText('Altitude must be between 500 and 19,500 ft.');
  expect(getRoute().legAltitudesFt).toEqual([2000]);
});

describe('with altitudes in metres', () => {
  beforeEach(() => createStore().set(settingsAtom, {altitudeUnit: 'm'}));

  it('reads a typed altitude as metres', async () => {
    const getRoute = await renderPlanner(['EPBC', 'EPPT']);
    await enterLegAltitude('600');
    await pressButton('Apply to this leg');
    await screen.findByRole('button', {name: /^Altitude from EPBC.*600 m$/});
    expect(getRoute().legAltitudesFt).toEqual([1970]);
  });

  it('states the altitude limits in metres', async () => {
    await renderPlanner(['EPBC', 'EPPT']);
    await enterLegAltitude('6000');
    await pressButton('Apply to this leg');
    expect(
      await screen.findByText('Altitude must be between 152 and 5,944 m.'),
    ).toBeOnTheScreen();
  });
});

it('overrides the speed and leaves the altitude to the aircraft', async () => {
  const getRoute = await renderPlanner(['EPBC', 'EPPT']);
  await pressButton(/^Speed/);
  fireEvent.changeText(await screen.findByLabelText('Cruise speed'), '120');
  await pressButton('Apply');
  await waitFor(() =>
    expect(getRoute()).toMatchObject({
      cruiseKtOverride: 120,
      altitudeFtOverride: null,
    }),
  );
});

it('repeats a copied point at the end of the route', async () => {
  const getRoute = await renderPlanner(['EPBC', 'EPPT']);
  await pressButton('Copy EPBC');
  await pressButton('Repeat at the end of the route');
  expect(getRoute().points.map(point => point.label)).toEqual([
    'EPBC',
    'EPPT',
    'EPBC',
  ]);
});

it('copies coordinates to the clipboard', async () => {
  const setString = jest.spyOn(Clipboard, 'setString');
  await renderPlanner([]);
  typePoint('52.1667 20.9667');
  await pressButton(/Add 1 point/);
  await pressButton(/^Copy 52/);
  await pressButton(/Copy coordinates/);
  expect(setString).toHaveBeenCalledWith('521000N 0205800E');
});

it('moves a point through the screen reader action', async () => {
  const getRoute = await renderPlanner(['EPBC', 'EPPT']);
  fireEvent(screen.getByLabelText('Reorder EPBC'), 'accessibilityAction', {
    nativeEvent: {actionName: 'moveDown'},
  });
  expect(getRoute().points.map(point => point.label)).toEqual(['EPPT', 'EPBC']);
});

it('sets the take-off time in local time', async () => {
  await renderPlanner(['EPBC', 'EPPT']);
  await pressButton('Take-off: Now');
  fireEvent.press(await screen.findByLabelText('Tomorrow'));
  fireEvent.changeText(screen.getByLabelText('Local time in Poland'), '0930');
  await pressButton('Set time');
  expect(
    screen.getByText(/^Take-off: Tomorrow, 09:30 LT \(0[78]:30Z\)$/),
  ).toBeOnTheScreen();
});

it('says that a past take-off time falls back to now', async () => {
  await renderPlanner(['EPBC', 'EPPT'], Date.UTC(2020, 0, 1));
  expect(
    screen.getByText(/planned take-off time has passed/),
  ).toBeOnTheScreen();
});
