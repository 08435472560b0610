import type { Schemas } from '../../../core/api/types';

type Action = Schemas['ShopCaseAction'];

const PRIMARY_ACTIONS: readonly Action[] = ['accept', 'receive', 'finish'];

interface ActionGroups {
  /** The action that advances the case. */
  readonly primaryAction: Action | undefined;
  /** The other reply to a request, shown beside `accept`. */
  readonly alternativeAction: Action | undefined;
  readonly otherActions: readonly Action[];
}

export function groupActions(actions: readonly Action[]): ActionGroups {
  const primaryAction = actions.find((action) => PRIMARY_ACTIONS.includes(action));
  const alternativeAction = actions.find(
    (action) => action === 'decline' && primaryAction === 'accept',
  );
  return {
    primaryAction,
    alternativeAction,
    otherActions: actions.filter((action) => ![primaryAction, alternativeAction].includes(action)),
  };
}
