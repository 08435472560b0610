import { createInstance, type i18n as I18n } from 'i18next';
import type { Language } from '../core/i18n/language';
import { commonEn } from '../core/i18n/locales/common.en';
import { commonFr } from '../core/i18n/locales/common.fr';
import { errorsEn } from '../core/i18n/locales/errors.en';
import { errorsFr } from '../core/i18n/locales/errors.fr';
import { damageEn } from '../features/damage/locales/en';
import { damageFr } from '../features/damage/locales/fr';
import { estimateEn } from '../features/estimate/locales/en';
import { estimateFr } from '../features/estimate/locales/fr';
import { homeEn } from '../features/home/locales/en';
import { homeFr } from '../features/home/locales/fr';
import { quotesEn } from '../features/quotes/locales/en';
import { quotesFr } from '../features/quotes/locales/fr';
import { repairersEn } from '../features/repairers/locales/en';
import { repairersFr } from '../features/repairers/locales/fr';

const en = {
  common: commonEn,
  errors: errorsEn,
  damage: damageEn,
  estimate: estimateEn,
  home: homeEn,
  quotes: quotesEn,
  repairers: repairersEn,
};

const fr: typeof en = {
  common: commonFr,
  errors: errorsFr,
  damage: damageFr,
  estimate: estimateFr,
  home: homeFr,
  quotes: quotesFr,
  repairers: repairersFr,
};

declare module 'i18next' {
  interface CustomTypeOptions {
    defaultNS: 'common';
    resources: typeof en;
  }
}

export function createI18n(language: Language): I18n {
  const i18n = createInstance({
    lng: language,
    resources: { en, fr },
    defaultNS: 'common',
    initAsync: false,
    // Users' text is inserted as it is: React renders no markup, and "$t(...)" is not expanded.
    interpolation: { escapeValue: false, skipOnVariables: true },
  });
  void i18n.init();
  return i18n;
}
