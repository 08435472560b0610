import { projectCoefficients } from '../domain/bonus-malus';
import { compareClaim } from '../domain/claim-comparison';

const POLICY = { deductibleCents: 35_000, premiumCents: 70_000, coefficient: 80 };

test.each([
  ['a claim-free year takes 5% off, truncated', 90, 'none', [85, 80, 76]],
  ['an at-fault claim adds 25%', 80, 'driver', [100, 95, 90]],
  ['a shared fault adds 12.5%', 80, 'shared', [90, 85, 80]],
  ['the coefficient stops at 0.50', 51, 'none', [50, 50, 50]],
  ['the coefficient stops at 3.50', 300, 'driver', [350, 332, 100]],
  ['two claim-free years clear a malus', 156, 'none', [148, 100, 95]],
])('%s', (_rule, coefficient, fault, expected) => {
  expect(projectCoefficients(coefficient, fault)).toEqual(expected);
});

test.each([
  ['driver', 95_400, 'pay'],
  ['shared', 69_100, 'claim'],
  ['none', 35_000, 'claim'],
])('with fault "%s", a claim costs %i cents', (fault, claimCents, cheaperOption) => {
  expect(compareClaim(81_900, POLICY, fault)).toMatchObject({ claimCents, cheaperOption });
});

test('a deductible above the price of the repair costs only that price', () => {
  expect(compareClaim(8_400, POLICY, 'none')).toMatchObject({
    claimCents: 8_400,
    cheaperOption: 'neither',
  });
});
