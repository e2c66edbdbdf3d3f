export const LANGUAGES = ['ml', 'en'] as const;

export type Language = (typeof LANGUAGES)[number];

/** Each language's name in that language, so that a reader can always find their own. */
export const LANGUAGE_NAMES: Record<Language, string> = { ml: 'മലയാളം', en: 'English' };

export function getOtherLanguage(language: Language): Language {
  return language === 'ml' ? 'en' : 'ml';
}
