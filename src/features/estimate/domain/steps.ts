const STEP_COUNT = 4;

export const ESTIMATE_STEPS = {
  reason: { current: 1, total: STEP_COUNT },
  damages: { current: 2, total: STEP_COUNT },
  analysis: { current: 3, total: STEP_COUNT },
  prices: { current: 4, total: STEP_COUNT },
} as const;
