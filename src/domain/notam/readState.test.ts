import {DAY_MS} from '@/domain/time';
import type {Notam} from '@/generated';

import {BRIEFING_NOW_MS, buildNotam} from '../../../test/fixtures/briefingData';
import {INITIAL_READ_STATE, isUnread, markAsRead} from './readState';
import type {NotamReadState} from './readState';

function buildTwelveNotams(): Notam[] {
  return Array.from({length: 12}, (_, index) =>
    buildNotam({id: `D00${index + 10}/27`}),
  );
}

function readActiveTab(
  listedNotams: Notam[],
  allNotams = listedNotams,
): NotamReadState {
  return markAsRead(INITIAL_READ_STATE, {
    category: 'ACTIVE',
    listedNotams,
    allNotams,
    nowMs: BRIEFING_NOW_MS,
  });
}

describe('NOTAM read state', () => {
  it('records the read time of the opened tab only', () => {
    expect(readActiveTab([]).lastReadMsByCategory).toEqual({
      ACTIVE: BRIEFING_NOW_MS,
    });
  });

  it('has no unread item after refetching 12 read items', () => {
    const state = readActiveTab(buildTwelveNotams());
    expect(buildTwelveNotams().filter(notam => isUnread(state, notam))).toEqual(
      [],
    );
  });

  it('counts a replacement as unread', () => {
    expect(
      isUnread(readActiveTab([buildNotam()]), buildNotam({id: 'D0002/27'})),
    ).toBe(true);
  });

  it('never marks an item that the filter hides', () => {
    const notams = buildTwelveNotams();
    const state = readActiveTab(notams.slice(1), notams);
    expect(notams.filter(notam => isUnread(state, notam))).toEqual([notams[0]]);
  });

  it('keeps a Polish item read when its English twin arrives', () => {
    const state = readActiveTab([buildNotam({id: 'N0001/27'})]);
    expect(
      isUnread(state, buildNotam({id: 'D0001/27', idPl: 'N0001/27'})),
    ).toBe(false);
  });

  it('forgets only withdrawn items after 30 days', () => {
    const [current, withdrawn] = buildTwelveNotams();
    const state = markAsRead(readActiveTab([current, withdrawn]), {
      category: 'FUTURE',
      listedNotams: [],
      allNotams: [current],
      nowMs: BRIEFING_NOW_MS + 30 * DAY_MS,
    });
    expect(Object.keys(state.readMsById)).toEqual([current.id]);
  });
});
