import { copyRanges } from '../domain/template';
import { countSlots, rangeSchema, templateSchema } from '../domain/template-schema';

const RANGE = { weekday: 1, start: '09:00', end: '17:00', lengthMin: '60', capacity: '1' };

function parseRanges(...changes) {
  return templateSchema.safeParse({ ranges: changes.map((change) => ({ ...RANGE, ...change })) });
}

function listErrors(...changes) {
  const issues = parseRanges(...changes).error?.issues ?? [];
  return issues.map(({ path, message }) => `${path.join('.')}: ${message}`);
}

test.each([
  ['8', '08:00'],
  ['10', '10:00'],
  ['8h', '08:00'],
  [' 8 H 30 ', '08:30'],
  ['8:30', '08:30'],
  ['8.30', '08:30'],
  ['8,30', '08:30'],
  ['830', '08:30'],
  ['0830', '08:30'],
  ['1230', '12:30'],
  ['2pm', '14:00'],
  ['12:15 AM', '00:15'],
])('the start "%s" is %s', (start, expected) => {
  expect(parseRanges({ start }).data.ranges[0].start).toBe(expected);
});

test.each(['24:00', '24h', '00:00'])('the end "%s" is 24:00', (end) => {
  expect(parseRanges({ end }).data.ranges[0].end).toBe('24:00');
});

test.each(['25', '8:60', '8.5', '24:00', '13pm', 'noon'])('the start "%s" is invalid', (start) => {
  expect(listErrors({ start })).toEqual(['ranges.0.start: invalid']);
});

test.each([
  [{ start: '22:00', end: '02:00' }, 'end: out_of_range'],
  [{ end: '09:45' }, 'end: too_short'],
  [{ end: '' }, 'end: required'],
  [{ lengthMin: '29' }, 'lengthMin: out_of_range'],
  [{ lengthMin: '241' }, 'lengthMin: out_of_range'],
  [{ capacity: '0' }, 'capacity: out_of_range'],
  [{ capacity: '1,5' }, 'capacity: invalid'],
])('%j has the one error %s', (change, expected) => {
  expect(listErrors(change)).toEqual([`ranges.0.${expected}`]);
});

test('an overlap is an error of the later start', () => {
  expect(listErrors({ start: '11:00' }, { end: '12:00' })).toEqual(['ranges.0.start: overlap']);
});

test('a range without times overlaps nothing', () => {
  expect(listErrors({ start: '' }, {})).toEqual(['ranges.0.start: required']);
});

test('adjacent ranges and ranges of other weekdays do not overlap', () => {
  expect(listErrors({ end: '12:00' }, { start: '12:00' }, { weekday: 2 })).toEqual([]);
});

test.each([
  [{ lengthMin: '35' }, 13],
  [{ start: '22:00', end: '24:00' }, 2],
])('%j holds %i whole slots', (change, expected) => {
  expect(countSlots(rangeSchema.parse({ ...RANGE, ...change }))).toBe(expected);
});

test('a copy replaces the ranges of the target days only', () => {
  const tuesday = { ...RANGE, weekday: 2, start: '14:00' };
  const friday = { ...tuesday, weekday: 5 };

  expect(copyRanges([RANGE, tuesday, friday], 1, [2])).toEqual([
    RANGE,
    friday,
    { ...RANGE, weekday: 2 },
  ]);
});
