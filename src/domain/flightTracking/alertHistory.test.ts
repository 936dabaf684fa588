import {MINUTE_MS} from '@/domain/time';

import {createZone} from '../../../test/fixtures/airspace';
import {
  acknowledgeAlert,
  type AlertHistory,
  recordAlerts,
  selectBannerAlerts,
} from './alertHistory';
import type {ZoneAlert} from './lookAhead';

function createAlert(id: string, timeToEntryMin: number = 3): ZoneAlert {
  const zone = createZone({id});
  return {
    zone,
    timeToEntryMin,
    vertical: null,
    volume: {
      limits: zone,
      state: 'ACTIVE',
      reason: 'RESERVED',
      period: null,
      reservation: null,
    },
  };
}

const ALERT = createAlert('first');
const ACKNOWLEDGED = acknowledgeAlert(new Map(), ALERT, 0);

it('reports a zone as new only once', () => {
  const first = recordAlerts(new Map(), [ALERT], 0);
  expect([
    first.hasNewAlert,
    recordAlerts(first.history, [ALERT], 1000).hasNewAlert,
  ]).toEqual([true, false]);
});

it('keeps a zone acknowledged through a full turn', () => {
  const {history} = recordAlerts(ACKNOWLEDGED, [ALERT], 2 * MINUTE_MS);
  expect(selectBannerAlerts([ALERT], history)).toEqual([]);
});

it('announces a zone again on a later approach', () => {
  const {history} = recordAlerts(ACKNOWLEDGED, [ALERT], 10 * MINUTE_MS);
  expect(selectBannerAlerts([ALERT], history)).toEqual([ALERT]);
});

it('announces an acknowledged zone again on a climb into its limits', () => {
  const below: ZoneAlert = {
    ...ALERT,
    vertical: {relation: 'BELOW', marginFt: 200, isNear: true},
  };
  const {history, hasNewAlert} = recordAlerts(
    acknowledgeAlert(new Map(), below, 0),
    [ALERT],
    1000,
  );
  expect([hasNewAlert, selectBannerAlerts([ALERT], history)]).toEqual([
    true,
    [ALERT],
  ]);
});

it('shows the following zone after an acknowledgement', () => {
  const second = createAlert('second', 4);
  expect(selectBannerAlerts([ALERT, second], ACKNOWLEDGED)).toEqual([second]);
});

it('shows the zone ahead beside a zone that the aircraft is in', () => {
  const alerts = [createAlert('ctr', 0), createAlert('rmz', 0), ALERT];
  expect(selectBannerAlerts(alerts, new Map())).toEqual([alerts[0], ALERT]);
});

it('stays bounded over six hours with a new zone every minute', () => {
  let history: AlertHistory = new Map();
  for (let minute = 0; minute < 360; minute++) {
    history = recordAlerts(
      history,
      [createAlert(`zone-${minute}`)],
      minute * MINUTE_MS,
    ).history;
  }
  expect(history.size).toBe(4);
});
