import type { Schemas } from '../../../core/api/types';

type RequestStatus = Schemas['RequestStatus'];

/** The statuses that a driver tells apart. `unassigned` is a case that is with no repairer. */
export type CaseStage = Exclude<RequestStatus, 'draft' | 'analysed' | 'quoted'> | 'unassigned';

const CASE_STEPS = ['reply', 'booking', 'repair', 'collection'] as const;

export type CaseStep = (typeof CASE_STEPS)[number];

const NEXT_STEPS: Partial<Record<RequestStatus | Schemas['SubmissionStatus'], CaseStep>> = {
  awaiting: 'reply',
  awaiting_repairer: 'reply',
  accepted: 'booking',
  booked: 'repair',
  in_repair: 'collection',
};

export function getCaseStage(status: RequestStatus): CaseStage {
  return status === 'draft' || status === 'analysed' || status === 'quoted' ? 'unassigned' : status;
}

export function isOpenStatus(status: RequestStatus): boolean {
  return status !== 'completed' && status !== 'cancelled' && status !== 'expired';
}

/** Tells whether a repairer is considering, has accepted or has repaired the case. */
export function isAssignedStatus(status: RequestStatus): boolean {
  return status in NEXT_STEPS || status === 'completed';
}

/** Lists the steps that remain after a request's or a submission's status. */
export function listUpcomingSteps(status: RequestStatus | Schemas['SubmissionStatus']): CaseStep[] {
  const nextStep = NEXT_STEPS[status];
  return nextStep ? CASE_STEPS.slice(CASE_STEPS.indexOf(nextStep)) : [];
}
