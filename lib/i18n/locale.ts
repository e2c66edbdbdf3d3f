import { createInstance, type TFunction } from 'i18next';

import { englishMessages } from './en';
import { englishNames, type Names } from './en/names';
import type { Language } from './language';
import { malayalamMessages } from './ml';
import { malayalamNames } from './ml/names';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof englishMessages };
  }
}

export interface Locale {
  language: Language;
  names: Names;
  t: TFunction;
}

/** Shown for a value that is unavailable. */
export const MISSING_VALUE = '—';

function createLocale(language: Language, names: Names, translation: object): Locale {
  const i18n = createInstance();
  void i18n.init({
    lng: language,
    resources: { [language]: { translation } },
    fallbackLng: false,
    initAsync: false,
    // Messages are rendered as plain text, never as HTML.
    interpolation: { escapeValue: false },
  });
  return { language, names, t: i18n.t };
}

const LOCALES: Record<Language, Locale> = {
  en: createLocale('en', englishNames, englishMessages),
  ml: createLocale('ml', malayalamNames, malayalamMessages),
};

export function getLocale(language: Language): Locale {
  return LOCALES[language];
}

type OptionalPhrase = string | false | null | undefined;

/** Joins the phrases that are present, for display on one line. */
export function joinPhrases(...phrases: OptionalPhrase[]): string {
  return phrases.filter(Boolean).join(' · ');
}

/** Joins the phrases that are present, for a screen reader. */
export function joinSpokenPhrases(...phrases: OptionalPhrase[]): string {
  return phrases.filter(Boolean).join(', ');
}
