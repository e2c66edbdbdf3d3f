import { assert, property, string } from 'fast-check';

import { truncateNote, truncateTitle } from './text-limits';

it.each(['a', 'ക്കു', 'കോ', '🎂', '👨‍👩‍👧‍👦'])('keeps 60 whole copies of %s in a title', (grapheme) => {
  expect(truncateTitle(grapheme.repeat(61))).toBe(grapheme.repeat(60));
});

it('does not split an emoji at the note limit', () => {
  expect(truncateNote(`${'a'.repeat(499)}🎂`)).toBe('a'.repeat(499));
});

it('drops a cluster with an unbounded number of combining marks', () => {
  expect(truncateTitle(`ab${'\u0301'.repeat(5000)}`)).toBe('a');
});

it('truncates any title to a stable prefix', () => {
  assert(
    property(string({ unit: 'grapheme', minLength: 50, maxLength: 90 }), (text) => {
      const title = truncateTitle(text);

      expect(text.startsWith(title)).toBe(true);
      expect(truncateTitle(title)).toBe(title);
    }),
  );
});
