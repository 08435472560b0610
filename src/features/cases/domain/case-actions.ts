import type { Schemas } from '../../../core/api/types';

type Case = Schemas['Case'];

/** The server's actions that can fill the footer, most urgent first. */
const SERVER_ACTIONS = [
  'answer_price_change',
  'book',
  'choose_repairer',
  'edit_items',
  'share_summary',
] as const;

export type PrimaryAction =
  (typeof SERVER_ACTIONS)[number] | 'apply_proposals' | 'request_next_quote';

/**
 * Lists the repairer's proposals that differ from the current assessment of their item. They are
 * pending until the driver sends the request again or applies them.
 */
export function listPendingProposals(repairCase: Case): Schemas['DamageProposal'][] {
  const { request, submission, actions } = repairCase;
  if (!actions.includes('edit_items')) {
    return [];
  }
  return (submission.decline?.proposals ?? []).filter(({ itemId, damageType, severity }) => {
    const assessment = request.items.find(({ id }) => id === itemId)?.assessment;
    return assessment && (assessment.damageType !== damageType || assessment.severity !== severity);
  });
}

/** Returns the action that moves the case forward, or undefined when it is not the driver's turn. */
export function getPrimaryAction(repairCase: Case): PrimaryAction | undefined {
  const { request, submission, nextQuote, actions } = repairCase;
  if (listPendingProposals(repairCase).length > 0) {
    return 'apply_proposals';
  }
  if (request.status === 'declined' && submission.decline?.reason === 'photos_unusable') {
    return 'edit_items';
  }
  if (nextQuote) {
    return 'request_next_quote';
  }
  return SERVER_ACTIONS.find((action) => actions.includes(action));
}

/** Reports whether the drop-off is too near for the driver to move or cancel it. */
export function isBookingLocked({ request, actions }: Case): boolean {
  return request.status === 'booked' && !actions.includes('cancel') && !actions.includes('close');
}
