export const insuranceEn = {
  title: 'Pay yourself or claim?',
  link: 'Compare with your deductible and premium.',
  repairPrice: 'Estimated price',
  fault: 'Who was at fault?',
  faults: { driver: 'Me', shared: 'Both', none: 'Not me' },
  faultHints: {
    driver: 'This includes scraping a wall or a post.',
    shared: 'Fault is shared with another driver.',
    none: 'Another party, or broken glass: no malus. Enter 0 if no deductible applies.',
  },
  fields: {
    deductible: { label: 'Deductible', rule: 'Enter €0 to €10,000.' },
    premium: { label: 'Yearly premium', rule: 'Enter €100 to €20,000.' },
    coefficient: { label: 'Bonus-malus coefficient', rule: 'Enter 0.50 to 3.50, such as 0.80.' },
  },
  coefficientHint: 'On your renewal notice. A 20% bonus is 0.80.',
  incomplete: 'Enter your premium and coefficient to see which costs less.',
  verdicts: {
    pay: 'Paying yourself costs {{difference}} less than claiming.',
    claim: 'Claiming costs {{difference}} less than paying yourself.',
    neither: 'Both cost the same.',
    declare: 'Declare this accident: the malus can apply even if you pay for the repair yourself.',
  },
  chart: {
    pay: 'Pay yourself',
    claim: 'Claim',
    repair: 'Repair',
    deductible: 'Deductible',
    extraPremium: 'Extra premium over 3 years',
  },
  coefficients: 'Your coefficient over the next three years',
  notesTitle: 'Good to know',
  declaration: 'Always tell your insurer about an accident that involves someone else.',
  footnote:
    'Assumes that your policy covers this damage. After three years at 0.50, a first accident has no malus. Your figures stay on this phone.',
};
