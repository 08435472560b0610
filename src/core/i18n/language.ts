export const LANGUAGES = ['en', 'fr'] as const;

export type Language = (typeof LANGUAGES)[number];

function isLanguage(code: string): code is Language {
  return LANGUAGES.some((language) => language === code);
}

/** Returns the first supported language of `preferredCodes`, or English. */
export function selectLanguage(preferredCodes: readonly string[]): Language {
  return preferredCodes.find(isLanguage) ?? 'en';
}
