import { createFormatter } from '../formatter';

const english = createFormatter('en');
const french = createFormatter('fr');

// In the expected values, "_" is a no-break space.
test.each([
  ['formatPrice', 81900, '€819', '819_€'],
  ['formatPrice', 6250, '€62.50', '62,50_€'],
  ['formatPrice', 125000, '€1,250', '1_250_€'],
  ['formatPrice', -6000, '−€60', '−60_€'],
  ['formatAmount', 25200, '€252.00', '252,00_€'],
  ['formatPercent', -10, '−10%', '−10_%'],
  ['formatHours', 2.25, '2.25_h', '2,25_h'],
  ['formatDistance', 0.4, '<_1_km', '<_1_km'],
  ['formatDistance', 3.24, '3.2_km', '3,2_km'],
  ['formatDistance', 23.6, '24_km', '24_km'],
  ['formatRating', 4, '4.0', '4,0'],
  ['formatDayMonth', '2027-01-31', '31 Jan', '31 janv.'],
  ['formatDayMonth', '2027-03-01', '1 Mar', '1er mars'],
  ['formatDateTime', '2027-01-13T07:30:00Z', 'Wed 13 Jan, 08:30', 'mer. 13 janv., 08:30'],
])('%s(%j) is %s in English and %s in French', (method, value, expectedEnglish, expectedFrench) => {
  expect(english[method](value)).toBe(expectedEnglish.replaceAll('_', '\u00A0'));
  expect(french[method](value)).toBe(expectedFrench.replaceAll('_', '\u00A0'));
});

test('a time is in Paris time on a phone in Martinique', () => {
  const instant = '2027-06-15T07:00:00Z';

  expect(new Date(instant).getHours()).toBe(3);
  expect(english.formatTime(instant)).toBe('09:00');
});

test('an instant after midnight in Paris has the date of Paris', () => {
  expect(english.formatDateTime('2027-07-13T22:30:00Z')).toBe('Wed 14 Jul, 00:30');
});

test('times follow the clock change', () => {
  expect(french.formatTime('2027-03-26T08:00:00Z')).toBe('09:00');
  expect(french.formatTime('2027-03-29T07:00:00Z')).toBe('09:00');
});
