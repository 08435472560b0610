import { vehicleSchema } from '../domain/vehicle';

const VALUES = { plate: 'AB-123-CD', make: 'Renault', model: 'Clio', year: '2019' };

function getErrorCode(changes) {
  return vehicleSchema.safeParse({ ...VALUES, ...changes }).error?.issues[0].message;
}

test.each(['ab 123 cd', 'AB123CD', 'AB–123–CD', '1234 AB 56', '123 AB 2B', '123 ABC 971'])(
  'plate %s is accepted',
  (plate) => {
    expect(getErrorCode({ plate })).toBeUndefined();
  },
);

test.each(['AB-123-CO', 'SS-123-CD', 'AB-000-CD', 'AB-12-CD', '1234 AB 2C'])(
  'plate %s is invalid',
  (plate) => {
    expect(getErrorCode({ plate })).toBe('invalid');
  },
);

test.each([
  ['2028', undefined],
  ['2029', 'out_of_range'],
  ['1899', 'out_of_range'],
  ['19', 'invalid'],
])('in 2027, year %s gives the error %s', (year, expected) => {
  expect(getErrorCode({ year })).toBe(expected);
});
