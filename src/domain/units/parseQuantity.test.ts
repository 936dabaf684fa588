import {formatInputValue} from '@/domain/units';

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
    expect(parseAltitudeFt(text, 'ft')).toBe(2500);
  });

  it.each(['', 'ft', 'high', '25 00', '1e3', '2500 AGL'])(
    'refuses %j',
    text => {
      expect(parseAltitudeFt(text, 'ft')).toBeNull();
    },
  );
});

describe('parseSpeedKt', () => {
  it.each(['95', '95 kt', '95KTS', '94,6', '176 km/h'])(
    'reads %j as 95 kt',
    text => {
      expect(parseSpeedKt(text, 'kt')).toBe(95);
    },
  );

  it('refuses an unknown unit', () => {
    expect(parseSpeedKt('95 mph', 'kt')).toBeNull();
  });
});

describe('with metric display units', () => {
  it('reads a bare number in the display unit', () => {
    expect(parseAltitudeFt('600', 'm')).toBe(1970);
    expect(parseSpeedKt('176', 'km/h')).toBe(95);
  });

  it('lets a typed unit override the display unit', () => {
    expect(parseAltitudeFt('2500 ft', 'm')).toBe(2500);
    expect(parseAltitudeFt('FL65', 'm')).toBe(6500);
    expect(parseSpeedKt('95 kt', 'km/h')).toBe(95);
  });

  it('reads every displayed multiple of 10 ft back unchanged', () => {
    for (let altitudeFt = 500; altitudeFt <= 19_500; altitudeFt += 10) {
      expect(parseAltitudeFt(formatInputValue(altitudeFt, 'm'), 'm')).toBe(
        altitudeFt,
      );
    }
  });

  it('displays every typed whole metre unchanged', () => {
    for (let altitudeM = 152; altitudeM <= 5944; altitudeM++) {
      const text = String(altitudeM);
      expect(formatInputValue(parseAltitudeFt(text, 'm'), 'm')).toBe(text);
    }
  });
});
