import {act, fireEvent, screen, within} from '@testing-library/react-native';

import {HOUR_MS, MINUTE_MS} from '@/domain/time';
import type {NotamsResponse} from '@/generated';

import {failWithNetworkError} from '../../../test/fakeApiClient';
import {
  BRIEFING_NOW_MS,
  buildNotam,
  buildNotamsResponse,
} from '../../../test/fixtures/briefingData';
import {renderScreen} from '../../../test/renderWithProviders';

const NO_NOTAMS_TEXT = /No NOTAMs/;

function renderNotams(overrides: Partial<NotamsResponse>) {
  return renderScreen('Notam', {
    routes: {'/notams': () => ({data: buildNotamsResponse(overrides)})},
  });
}

beforeEach(() => jest.useFakeTimers({now: BRIEFING_NOW_MS}));
afterEach(() => jest.useRealTimers());

describe('NotamScreen', () => {
  it('shows the title, text, levels and next period of an item', async () => {
    const notam = buildNotam({
      lower: {ft: 0, ref: 'AGL'},
      upper: {ft: 14000, ref: 'FL'},
      schedule: '0800-1200',
      periods: [
        {fromUtc: '2027-01-12T08:00:00Z', toUtc: '2027-01-12T12:00:00Z'},
      ],
    });
    renderNotams({notams: [notam]});

    const card = within(await screen.findByLabelText(notam.id));
    for (const text of [
      'Parachuting',
      notam.text,
      'GND–FL140',
      'Next 12 Jan 08:00Z',
      /Schedule: 0800-1200/,
    ]) {
      expect(card.getByText(text)).toBeOnTheScreen();
    }
  });

  it('moves an item to Active now while the screen is open', async () => {
    renderNotams({notams: [buildNotam({fromUtc: '2027-01-11T13:01:00Z'})]});
    await screen.findByText(NO_NOTAMS_TEXT);

    await act(() => jest.advanceTimersByTimeAsync(2 * MINUTE_MS));

    expect(screen.getByText('Parachuting')).toBeOnTheScreen();
  });

  it('collapses FIR-wide items', async () => {
    renderNotams({notams: [buildNotam({firWide: true})]});
    const toggle = await screen.findByText('Whole FIR (1)');
    expect(screen.queryByText('Parachuting')).toBeNull();

    fireEvent.press(toggle);

    expect(await screen.findByText('Parachuting')).toBeOnTheScreen();
  });

  it.each<[string, Partial<NotamsResponse>, RegExp]>([
    [
      'not configured',
      {status: 'NOT_CONFIGURED', asOfUtc: null},
      /no NOTAM source set up/,
    ],
    [
      'down since the start',
      {status: 'UNAVAILABLE', asOfUtc: null},
      /source is unavailable/,
    ],
    [
      'down after an empty reply',
      {status: 'UNAVAILABLE'},
      /source is unavailable/,
    ],
    [
      'outdated',
      {asOfUtc: new Date(BRIEFING_NOW_MS - 3 * HOUR_MS).toISOString()},
      /more than two hours old/,
    ],
  ])(
    'says "not checked" when the source is %s',
    async (_, overrides, expectedReason) => {
      renderNotams(overrides);

      expect(await screen.findByText(expectedReason)).toBeOnTheScreen();
      expect(screen.getByText('NOTAMs not checked')).toBeOnTheScreen();
      expect(screen.queryByText(NO_NOTAMS_TEXT)).toBeNull();
    },
  );

  it('says "not checked" offline without a cache', async () => {
    renderScreen('Notam', {routes: {'*': failWithNetworkError}});
    expect(await screen.findByText('NOTAMs not checked')).toBeOnTheScreen();
  });

  it('says "not checked" when an empty cached list cannot be refreshed', async () => {
    const {unmount} = renderNotams({});
    await screen.findByText(NO_NOTAMS_TEXT);
    unmount();

    renderScreen('Notam', {routes: {'*': failWithNetworkError}});

    expect(await screen.findByText(/^Offline/)).toBeOnTheScreen();
    expect(screen.queryByText(NO_NOTAMS_TEXT)).toBeNull();
  });

  it('warns above the last list while the source is down', async () => {
    renderNotams({status: 'UNAVAILABLE', notams: [buildNotam()]});

    expect(await screen.findByText(/NOTAMs may be missing/)).toBeOnTheScreen();
    expect(screen.getByText('Parachuting')).toBeOnTheScreen();
  });
});
