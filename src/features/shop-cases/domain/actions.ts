import type { Schemas } from '../../../core/api/types';

type Action = Schemas['ShopCaseAction'];

/** The actions that have a screen of their own. */
export const ACTION_SCREENS = {
  accept: 'Acceptance',
  decline: 'Decline',
  request_price_change: 'PriceChange',
  finish: 'Completion',
} as const;

type ScreenAction = keyof typeof ACTION_SCREENS;

/** The actions that a sheet confirms. */
export type ConfirmedAction = Exclude<Action, ScreenAction>;

const PRIMARY_ACTIONS: readonly Action[] = ['accept', 'receive', 'finish'];

const ALTERNATIVE_ACTIONS: Partial<Record<Action, Action>> = {
  accept: 'decline',
  finish: 'request_price_change',
};

interface ActionGroups {
  readonly primaryAction: Action | undefined;
  /** Shown beside `primaryAction`, or alone while the case waits for the driver. */
  readonly alternativeAction: Action | undefined;
  readonly otherActions: readonly Action[];
}

export function hasScreen(action: Action): action is ScreenAction {
  return action in ACTION_SCREENS;
}

/** Returns the action that advances the case. */
export function getPrimaryAction(actions: readonly Action[]): Action | undefined {
  return actions.find((action) => PRIMARY_ACTIONS.includes(action));
}

export function groupActions(actions: readonly Action[]): ActionGroups {
  const primaryAction = getPrimaryAction(actions);
  const candidate = primaryAction ? ALTERNATIVE_ACTIONS[primaryAction] : 'withdraw_price_change';
  const alternativeAction = actions.find((action) => action === candidate);
  return {
    primaryAction,
    alternativeAction,
    otherActions: actions.filter((action) => ![primaryAction, alternativeAction].includes(action)),
  };
}
