import type { Language } from '../i18n/language';

const LOCALES: Record<Language, string> = { en: 'en-GB', fr: 'fr-FR' };

// Appointments happen at the shop, so times never follow the phone's time zone.
export const TIME_ZONE = 'Europe/Paris';

/** An RFC 3339 instant, a calendar date (`2027-01-31`), or epoch milliseconds. */
type DateInput = string | number;

export interface Formatter {
  /** `€819`, or `€62.50` when there are cents. */
  formatPrice(cents: number): string;
  /** `€252.00`, for columns of amounts. */
  formatAmount(cents: number): string;
  /** `10%` for 10. */
  formatPercent(percent: number): string;
  /** `2.2 h`. */
  formatHours(hours: number): string;
  /** `3.2 km`, `24 km` or `< 1 km`: most positions are town centres, so metres would mislead. */
  formatDistance(kilometres: number): string;
  /** `−2°`, in whole degrees. */
  formatTemperature(celsius: number): string;
  /** `4.0`. */
  formatRating(rating: number): string;
  /** `0.80` for 80. */
  formatCoefficient(hundredths: number): string;
  /** `31 Jan`. */
  formatDayMonth(date: DateInput): string;
  /** `31 Jan 2027`. */
  formatDayMonthYear(date: DateInput): string;
  /** `Jan`. */
  formatMonth(date: DateInput): string;
  /** `Wed 13 Jan`. */
  formatDate(date: DateInput): string;
  /** `Wednesday 13 January`. */
  formatLongDate(date: DateInput): string;
  /** `Wed`. */
  formatWeekday(date: DateInput): string;
  /** `January 2027`. */
  formatMonthYear(date: DateInput): string;
  /** `08:30`. */
  formatTime(date: DateInput): string;
  /** `Wed 13 Jan, 08:30`. */
  formatDateTime(date: DateInput): string;
}

// Lexend has no glyph for U+202F, the French digit separator, and a hyphen is a poor minus sign.
function applyTypography(text: string): string {
  return text.replaceAll('\u202F', '\u00A0').replace('-', '\u2212');
}

export function createFormatter(language: Language): Formatter {
  function createNumberFormat(options: Intl.NumberFormatOptions): (value: number) => string {
    const format = new Intl.NumberFormat(LOCALES[language], options);
    return (value) => applyTypography(format.format(value));
  }

  function createDateFormat(options: Intl.DateTimeFormatOptions): (date: DateInput) => string {
    const format = new Intl.DateTimeFormat(LOCALES[language], { ...options, timeZone: TIME_ZONE });
    // A calendar date parses as midnight UTC, which is the same day in Paris.
    return (date) => {
      const text = format.format(new Date(date));
      // French writes the first day of a month as an ordinal, which Intl does not.
      return language === 'fr' ? text.replace(/\b1(?=\s)/, '1er') : text;
    };
  }

  const euros = { style: 'currency', currency: 'EUR' } as const;
  const formatEuros = createNumberFormat(euros);
  const formatWholeEuros = createNumberFormat({
    ...euros,
    minimumFractionDigits: 0,
    maximumFractionDigits: 0,
  });
  const formatRatio = createNumberFormat({ style: 'percent' });
  const formatDecimal = createNumberFormat({ maximumFractionDigits: 2 });
  const formatTwoDecimals = createNumberFormat({ minimumFractionDigits: 2 });
  const formatDate = createDateFormat({ weekday: 'short', day: 'numeric', month: 'short' });
  const formatTime = createDateFormat({ hour: '2-digit', minute: '2-digit' });

  return {
    formatPrice: (cents) => (cents % 100 === 0 ? formatWholeEuros : formatEuros)(cents / 100),
    formatAmount: (cents) => formatEuros(cents / 100),
    formatPercent: (percent) => formatRatio(percent / 100),
    formatHours: (hours) => `${formatDecimal(hours)}\u00A0h`,
    formatDistance: (kilometres) =>
      kilometres < 1
        ? '<\u00A01\u00A0km'
        : `${formatDecimal(Number(kilometres.toFixed(kilometres < 10 ? 1 : 0)))}\u00A0km`,
    // Rounding -0.4 gives negative zero, which Intl prints with a sign.
    formatTemperature: (celsius) => `${formatDecimal(Math.round(celsius) || 0)}°`,
    formatRating: createNumberFormat({ minimumFractionDigits: 1, maximumFractionDigits: 1 }),
    formatCoefficient: (hundredths) => formatTwoDecimals(hundredths / 100),
    formatDayMonth: createDateFormat({ day: 'numeric', month: 'short' }),
    formatDayMonthYear: createDateFormat({ day: 'numeric', month: 'short', year: 'numeric' }),
    formatMonth: createDateFormat({ month: 'short' }),
    formatDate,
    formatLongDate: createDateFormat({ weekday: 'long', day: 'numeric', month: 'long' }),
    formatWeekday: createDateFormat({ weekday: 'short' }),
    formatMonthYear: createDateFormat({ month: 'long', year: 'numeric' }),
    formatTime,
    formatDateTime: (date) => `${formatDate(date)}, ${formatTime(date)}`,
  };
}
