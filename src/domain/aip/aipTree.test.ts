import {createDocumentSearch, listVisibleRows} from './aipTree';

const NODES = [
  {
    id: 'ad',
    parentId: null,
    title: 'AD AERODROMES',
    titlePl: null,
    pdfUrl: null,
  },
  {id: 'ad4', parentId: 'ad', title: 'AD 4', titlePl: null, pdfUrl: null},
  {
    id: 'epll',
    parentId: 'ad4',
    title: 'AD 4 EPLL',
    titlePl: 'AD 4 EPLL ŁÓDŹ',
    pdfUrl: 'https://aip.test/epll.pdf',
  },
  {
    id: 'gen',
    parentId: null,
    title: 'GEN 2.2 ABBREVIATIONS',
    titlePl: null,
    pdfUrl: 'https://aip.test/gen.pdf',
  },
];
const listIds = rows => rows.map(row => row.node.id);

it('shows the children of expanded nodes at their depth', () => {
  expect(
    listVisibleRows(NODES, new Set(['ad', 'ad4'])).map(row => row.depth),
  ).toEqual([0, 1, 2, 0]);
});

it('hides an expanded node under a collapsed parent', () => {
  expect(listIds(listVisibleRows(NODES, new Set(['ad4'])))).toEqual([
    'ad',
    'gen',
  ]);
});

it.each([
  ['lodz', 'epll'],
  [' abbrev  gen ', 'gen'],
  ['gen2.2', 'gen'],
])('finds "%s"', (text, expectedId) => {
  expect(listIds(createDocumentSearch(NODES)(text))).toEqual([expectedId]);
});
