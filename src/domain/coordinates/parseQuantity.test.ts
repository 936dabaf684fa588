import {parseAltitudeFt, parseSpeedKt} from './parseQuantity';

describe('parseAltitudeFt', () => {
  it.each([
    '2500',
    '2 500',
    '2\u00a0500',
    '2,500',
    '2.500',
    '2500 ft',
    ' 2500FT AMSL ',
    '762 m',
    'FL25',
    'fl 025',
  ])('reads %j as 2,500 ft', text => {
    expect(parseAltitudeFt(text)).toBe(2500);
  });

  it.each(['', 'ft', 'high', '25 00', '1e3', '2500 AGL'])(
    'refuses %j',
    text => {
      expect(parseAltitudeFt(text)).toBeNull();
    },
  );
});

describe('parseSpeedKt', () => {
  it.each(['95', '95 kt', '95KTS', '94,6', '176 km/h'])(
    'reads %j as 95 kt',
    text => {
      expect(parseSpeedKt(text)).toBe(95);
    },
  );

  it('refuses an unknown unit', () => {
    expect(parseSpeedKt('95 mph')).toBeNull();
  });
});
