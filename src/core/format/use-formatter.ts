import type { Language } from '../i18n/language';
import { useLanguage } from '../i18n/use-language';
import { createFormatter, type Formatter } from './formatter';

// Intl formats are slow to construct on Hermes, so each language has one formatter.
const formatters: Partial<Record<Language, Formatter>> = {};

function getFormatter(language: Language): Formatter {
  return (formatters[language] ??= createFormatter(language));
}

export function useFormatter(): Formatter {
  return getFormatter(useLanguage());
}
