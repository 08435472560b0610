import { ratesSchema } from '../domain/rates';
import { listSections } from '../domain/sections';
import { siretSchema } from '../domain/siret';

const RATES = { bodyRateCents: '70', paintRateCents: '115', glassRateCents: '65', markupPct: '10' };

function getRatesError(changes) {
  return ratesSchema.safeParse({ ...RATES, ...changes }).error?.issues[0].message;
}

test.each([
  ['123 456 782 00010', '12345678200010'],
  ['123.456.782-00010', '12345678200010'],
  ['123\u00A0456\u202F782 00010 ', '12345678200010'],
  ['356 000 000 09075', '35600000009075'],
  ['35600000000048', '35600000000048'],
])('the SIRET "%s" is accepted as %s', (text, expected) => {
  expect(siretSchema.parse(text)).toBe(expected);
});

test.each([
  ['a wrong checksum', '123 456 782 00011'],
  ['a wrong digit sum at La Poste', '35600000009076'],
  ['an invalid SIREN', '11122233344455'],
  ['only zeros', '00000000000000'],
  ['only the SIREN', '123 456 782'],
  ['a letter', '123 456 782 0001O'],
])('a SIRET with %s is invalid', (_description, text) => {
  expect(siretSchema.safeParse(text).error.issues[0].message).toBe('invalid');
});

test.each(['62,50', '62.50', '62,5 €'])('the rate "%s" is 6250 cents', (bodyRateCents) => {
  expect(ratesSchema.parse({ ...RATES, bodyRateCents }).bodyRateCents).toBe(6250);
});

test.each([
  ['62,5,0', 'invalid'],
  ['29,99', 'out_of_range'],
  ['200,01', 'out_of_range'],
  ['', 'required'],
])('the body rate "%s" is %s', (bodyRateCents, expected) => {
  expect(getRatesError({ bodyRateCents })).toBe(expected);
});

test.each([
  ['0', 0],
  ['10 %', 10],
  ['50', 50],
])('the markup "%s" is %d', (markupPct, expected) => {
  expect(ratesSchema.parse({ ...RATES, markupPct }).markupPct).toBe(expected);
});

test.each([
  ['12,5', 'invalid'],
  ['51', 'out_of_range'],
])('the markup "%s" is %s', (markupPct, expected) => {
  expect(getRatesError({ markupPct })).toBe(expected);
});

test('the sections of field paths are listed in step order', () => {
  expect(listSections(['rates.markupPct', 'regNumber', 'unknown'])).toEqual(['business', 'rates']);
});
