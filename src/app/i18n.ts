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
import { mapEn } from '../features/map/locales/en';
import { mapFr } from '../features/map/locales/fr';
import { quotesEn } from '../features/quotes/locales/en';
import { quotesFr } from '../features/quotes/locales/fr';
import { repairersEn } from '../features/repairers/locales/en';
import { repairersFr } from '../features/repairers/locales/fr';
import { accountEn } from '../features/account/locales/en';
import { accountFr } from '../features/account/locales/fr';
import { bookingEn } from '../features/booking/locales/en';
import { bookingFr } from '../features/booking/locales/fr';
import { casesEn } from '../features/cases/locales/en';
import { casesFr } from '../features/cases/locales/fr';
import { messagesEn } from '../features/messages/locales/en';
import { messagesFr } from '../features/messages/locales/fr';
import { reviewsEn } from '../features/reviews/locales/en';
import { reviewsFr } from '../features/reviews/locales/fr';
import { shopCasesEn } from '../features/shop-cases/locales/en';
import { shopCasesFr } from '../features/shop-cases/locales/fr';
import { shopEn } from '../features/shop/locales/en';
import { shopFr } from '../features/shop/locales/fr';
import { calendarEn } from '../features/calendar/locales/en';
import { calendarFr } from '../features/calendar/locales/fr';
import { offersEn } from '../features/offers/locales/en';
import { offersFr } from '../features/offers/locales/fr';
import { dashboardEn } from '../features/dashboard/locales/en';
import { dashboardFr } from '../features/dashboard/locales/fr';
import { curationEn } from '../features/curation/locales/en';
import { curationFr } from '../features/curation/locales/fr';
import { adviceEn } from '../features/advice/locales/en';
import { adviceFr } from '../features/advice/locales/fr';
import { weatherEn } from '../features/weather/locales/en';
import { weatherFr } from '../features/weather/locales/fr';
import { insuranceEn } from '../features/insurance/locales/en';
import { insuranceFr } from '../features/insurance/locales/fr';

const en = {
  common: commonEn,
  errors: errorsEn,
  damage: damageEn,
  estimate: estimateEn,
  home: homeEn,
  insurance: insuranceEn,
  map: mapEn,
  quotes: quotesEn,
  repairers: repairersEn,
  account: accountEn,
  booking: bookingEn,
  cases: casesEn,
  messages: messagesEn,
  reviews: reviewsEn,
  shopCases: shopCasesEn,
  shop: shopEn,
  calendar: calendarEn,
  offers: offersEn,
  dashboard: dashboardEn,
  curation: curationEn,
  advice: adviceEn,
  weather: weatherEn,
};

const fr: typeof en = {
  common: commonFr,
  errors: errorsFr,
  damage: damageFr,
  estimate: estimateFr,
  home: homeFr,
  insurance: insuranceFr,
  map: mapFr,
  quotes: quotesFr,
  repairers: repairersFr,
  account: accountFr,
  booking: bookingFr,
  cases: casesFr,
  messages: messagesFr,
  reviews: reviewsFr,
  shopCases: shopCasesFr,
  shop: shopFr,
  calendar: calendarFr,
  offers: offersFr,
  dashboard: dashboardFr,
  curation: curationFr,
  advice: adviceFr,
  weather: weatherFr,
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
