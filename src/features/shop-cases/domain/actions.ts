import type { Schemas } from '../../../core/api/types';

type Action = Schemas['ShopCaseAction'];

const PRIMARY_ACTIONS: readonly Action[] = ['accept', 'receive', 'finish'];

const ALTERNATIVE_ACTIONS: Partial<Record<Action, Action>> = {
  accept: 'decline',
  finish: 'request_price_change',
};

interface ActionGroups {
  readonly primaryAction: Action | undefined;
  /** Shown beside `primaryAction`. */
  readonly alternativeAction: Action | undefined;
  readonly otherActions: readonly Action[];
}

/** Returns the action that advances the case. */
export function getPrimaryAction(actions: readonly Action[]): Action | undefined {
  return actions.find((action) => PRIMARY_ACTIONS.includes(action));
}

export function groupActions(actions: readonly Action[]): ActionGroups {
  const primaryAction = getPrimaryAction(actions);
  const alternativeAction = actions.find(
    (action) => primaryAction && action === ALTERNATIVE_ACTIONS[primaryAction],
  );
  return {
    primaryAction,
    alternativeAction,
    otherActions: actions.filter((action) => ![primaryAction, alternativeAction].includes(action)),
  };
}
