import {type RouteHistory, recordRoute, undoEdit} from './history';
import {createEmptyRoute} from './route';

function createHistory(editCount: number): RouteHistory {
  let history: RouteHistory = {
    past: [],
    present: createEmptyRoute('0', 0),
    future: [],
  };
  for (let index = 1; index <= editCount; index++) {
    history = recordRoute(history, createEmptyRoute(String(index), 0));
  }
  return history;
}

it('keeps the last 50 states', () => {
  const {past} = createHistory(60);
  expect([past.length, past[0].id]).toEqual([50, '10']);
});

it('clears the redo stack on a new edit', () => {
  const history = recordRoute(
    undoEdit(createHistory(2)),
    createEmptyRoute('new', 0),
  );
  expect(history.future).toEqual([]);
});
