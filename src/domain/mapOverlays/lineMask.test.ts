import {LineMask} from './lineMask';

const RECT = {left: 40, top: 40, right: 60, bottom: 50};

it.each([
  ['a diagonal from far outside the area', [-5000, -5005, 5000, 4995], false],
  ['a vertical line', [50, 100, 50, 0], false],
  ['a horizontal line', [100, 45, 0, 45], false],
  ['a line that passes by', [0, 70, 100, 60], true],
  ['a line that ends before it', [0, 45, 30, 45], true],
  ['a line outside the area', [150, 0, 150, 100], true],
  ['a segment without length', [10, 10, 10, 10], true],
])(
  'tests a rectangle against %s',
  (_name, [startX, startY, endX, endY], isFree) => {
    const mask = new LineMask({left: 0, top: 0, right: 100, bottom: 100});
    mask.addPath([
      {x: startX, y: startY},
      {x: endX, y: endY},
    ]);
    expect(mask.isFree(RECT)).toBe(isFree);
  },
);
