import { englishMessages } from './en';
import { englishNames } from './en/names';
import { malayalamMessages } from './ml';
import { malayalamNames } from './ml/names';

const PLACEHOLDER = /\{\{\w+\}\}/g;

function flattenMessages(messages) {
  return Object.entries(messages).flatMap(([section, texts]) =>
    Object.entries(texts).map(([key, text]) => ({ key: `${section}.${key}`, text })),
  );
}

function listPlaceholders(messages) {
  // The Malayalam timeline has no room for the period of the day.
  return flattenMessages(messages)
    .filter(({ key }) => key !== 'timeline.hourTick')
    .map(({ key, text }) => `${key} ${text.match(PLACEHOLDER)?.sort()}`)
    .sort();
}

it('has the same keys and placeholders in both languages', () => {
  expect(listPlaceholders(malayalamMessages)).toEqual(listPlaceholders(englishMessages));
});

it('has no English in the Malayalam catalogue', () => {
  const hasLatinLetter = ({ text }) => /[a-z]/i.test(text.replace(PLACEHOLDER, ''));

  expect(flattenMessages(malayalamMessages).filter(hasLatinLetter)).toEqual([]);
});

it.each(Object.keys(englishNames).filter((list) => list !== 'dayPeriods'))(
  'has as many distinct %s in Malayalam as in English',
  (list) => {
    expect(new Set(malayalamNames[list]).size).toBe(englishNames[list].length);
    expect(new Set(englishNames[list]).size).toBe(englishNames[list].length);
  },
);

it('selects plural forms without Intl.PluralRules, which Hermes lacks', () => {
  const pluralRules = jest.spyOn(Intl, 'PluralRules').mockImplementation(() => {
    throw new TypeError('Intl.PluralRules is not a constructor');
  });
  const { t } = jest.requireActual('./locale').getLocale('en');

  const texts = [1, 2].map((count) => t('editor.daysBeforeValue', { count }));

  pluralRules.mockRestore();
  expect(texts).toEqual(['1 day before', '2 days before']);
});
