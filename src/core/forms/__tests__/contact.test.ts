import { emailSchema } from '../email';
import { formatPhone, phoneSchema } from '../phone';

test.each([
  ['06 12 34 56 78', '0612345678'],
  ['06.12.34.56.78', '0612345678'],
  ['+33 6 12 34 56 78', '+33612345678'],
  ['+33 (0)6 12 34 56 78', '+330612345678'],
  ['0033 6-12-34-56-78', '0033612345678'],
  ['\u202A+33\u00A06\u00A012\u00A034\u00A056\u00A078\u202C', '+33612345678'],
  ['+32 470 12 34 56', '+32470123456'],
])('phone number %s is accepted', (text, expected) => {
  expect(phoneSchema.parse(text)).toBe(expected);
});

test.each(['06 12 34', '+33 6 12 34 56', '06 12 34 56 78 9', 'call me'])(
  'phone number %s is invalid',
  (text) => {
    expect(phoneSchema.safeParse(text).error?.issues[0].message).toBe('invalid');
  },
);

test('a French number is displayed in pairs', () => {
  expect(formatPhone('+33612345678')).toBe('06 12 34 56 78');
});

test('a foreign number is displayed with its country code', () => {
  expect(formatPhone('+32470123456')).toBe('+32470123456');
});

test('an email loses its surrounding spaces and its case', () => {
  expect(emailSchema.parse(' Camille+Auto@Example.FR ')).toBe('camille+auto@example.fr');
});

test.each(['camille', 'camille@example', 'camille@example,fr', 'ca mille@example.fr'])(
  'email %s is invalid',
  (text) => {
    expect(emailSchema.safeParse(text).error?.issues[0].message).toBe('invalid');
  },
);
