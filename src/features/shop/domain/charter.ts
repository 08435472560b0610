import type { Schemas } from '../../../core/api/types';

export const CHARTER_ITEMS: readonly Schemas['CharterItem'][] = [
  'active_business',
  'liability_insurance',
  'displayed_rates',
  'extra_work_consent',
  'workmanship_warranty',
  'timely_reply',
];
