import inspectMetar from './kinds/metar';

describe('inspect metar', () => {
  it.each(['9999 BKN012', '1200 BR NSC'])('decodes the fragment %s', text => {
    expect(inspectMetar(text)).toMatchObject({
      flightCategory: 'BELOW_VMC',
      unrecognizedTokens: [],
    });
  });

  it('gives null values for a NIL report', () => {
    expect(inspectMetar('METAR EPRA 060000Z NIL=')).toMatchObject({
      temperatureC: null,
      qnhHpa: null,
      flightCategory: 'UNKNOWN',
    });
  });

  it.each([
    ['', 'not a METAR'],
    ['hello world', 'not a METAR'],
    ['TAF EPWA 120500Z 1206/1218 CAVOK', 'is a TAF'],
  ])('refuses "%s"', (text, expectedMessage) => {
    expect(() => inspectMetar(text)).toThrow(expectedMessage);
  });
});
