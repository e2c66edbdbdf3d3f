import { assert, integer, property } from 'fast-check';

import { parseCoordinate } from './coordinates';

it.each([
  ['10.5', 10.5],
  ['10,5', 10.5],
  ['10.5 N', 10.5],
  [' 10.5° n ', 10.5],
  ['N 10.5', 10.5],
  ['10.5,', 10.5],
  ['10°30′0″ N', 10.5],
  ['١٠٫٥', 10.5],
  ['-10.5', -10.5],
  ['−10.5', -10.5],
  ['10.5 S', -10.5],
  ['90', 90],
])('parses the latitude "%s"', (text, degrees) => {
  expect(parseCoordinate(text, 'latitude')).toEqual({ degrees });
});

it('parses any longitude that it is given as decimal text', () => {
  assert(
    property(integer({ min: -1_800_000, max: 1_800_000 }), (scaled) => {
      const degrees = scaled / 10_000;

      expect(parseCoordinate(degrees.toFixed(4), 'longitude')).toEqual({ degrees });
    }),
  );
});

it.each([
  [' ', 'empty'],
  ['north', 'notANumber'],
  ['10.5, 76.3', 'notANumber'],
  ['1e1', 'notANumber'],
  ['76.3 E', 'wrongHemisphere'],
  ['-10 N', 'wrongHemisphere'],
  ['90.1', 'outOfRange'],
])('rejects the latitude "%s" as %s', (text, error) => {
  expect(parseCoordinate(text, 'latitude')).toEqual({ error });
});
