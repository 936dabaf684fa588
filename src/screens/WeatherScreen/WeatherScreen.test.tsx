import {act, screen} from '@testing-library/react-native';

import {HOUR_MS, MINUTE_MS} from '@/domain/time';

import {
  failWithNetworkError,
  type FakeRoute,
} from '../../../test/fakeApiClient';
import {
  BRIEFING_NOW_MS,
  buildWeatherReport,
} from '../../../test/fixtures/briefingData';
import {renderScreen} from '../../../test/renderWithProviders';

function createReportRoute(...rawReports: string[]): FakeRoute {
  return () => ({
    data: {
      asOfUtc: new Date().toISOString(),
      reports: rawReports.map(buildWeatherReport),
    },
  });
}

function renderMetar(metarRoute: FakeRoute, tafRoute = createReportRoute()) {
  return renderScreen('Weather', {
    routes: {'/weather/metar': metarRoute, '/weather/taf': tafRoute},
  });
}

function renderEmptySigmets(asOfMs: number | null) {
  const data = {asOfUtc: asOfMs && new Date(asOfMs).toISOString(), sigmets: []};
  return renderScreen('Weather', {
    params: {tab: 'sigmet'},
    routes: {'/sigmet': () => ({data})},
  });
}

beforeEach(() => jest.useFakeTimers({now: BRIEFING_NOW_MS}));
afterEach(() => jest.useRealTimers());

describe('WeatherScreen', () => {
  it('replaces the category of an old METAR with its age', async () => {
    renderMetar(createReportRoute('METAR EPWA 111119Z CAVOK'));

    expect(await screen.findByText('1 h 41 min')).toBeOnTheScreen();
    expect(screen.getByText('Outdated')).toBeOnTheScreen();
    expect(screen.queryByText('VMC')).toBeNull();
  });

  it('shows the raw text and the unrecognised tokens', async () => {
    renderMetar(createReportRoute('METAR EPWA 111230Z 260012KT CAVOK'));

    expect(
      await screen.findByText('METAR EPWA 111230Z 260012KT CAVOK'),
    ).toBeOnTheScreen();
    expect(screen.getByText(/^Not decoded: 260012KT/)).toBeOnTheScreen();
  });

  it('tells a TAF that failed to load from a station without one', async () => {
    renderMetar(
      createReportRoute('METAR EPWA 111230Z CAVOK'),
      failWithNetworkError,
    );
    expect(await screen.findByText(/^TAF not checked/)).toBeOnTheScreen();
  });

  it('refreshes after 10 minutes', async () => {
    const metarRoute = jest.fn(createReportRoute('METAR EPWA 111230Z CAVOK'));
    renderMetar(metarRoute);
    await screen.findByText('VMC');
    metarRoute.mockImplementation(
      createReportRoute('METAR EPWA 111300Z 3000 BR NSC'),
    );

    await act(() => jest.advanceTimersByTimeAsync(10 * MINUTE_MS));

    expect(await screen.findByText('Below VMC')).toBeOnTheScreen();
  });

  it('says that no SIGMET is in force after a recent fetch', async () => {
    renderEmptySigmets(BRIEFING_NOW_MS);
    expect(await screen.findByText('No SIGMET in force')).toBeOnTheScreen();
  });

  it.each([
    ['outdated', BRIEFING_NOW_MS - 2 * HOUR_MS],
    ['never fetched', null],
  ])(
    'says "not checked" when an empty SIGMET list is %s',
    async (_, asOfMs) => {
      renderEmptySigmets(asOfMs);
      expect(await screen.findByText('SIGMET not checked')).toBeOnTheScreen();
    },
  );
});
