const VAT_PERCENT = 20;

/** Returns the amount with tax that a form shows beside an amount before tax. */
export function addTax(cents: number): number {
  return Math.round((cents * (100 + VAT_PERCENT)) / 100);
}
