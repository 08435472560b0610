const MINUTE_STEP = 5;

export interface ReplyTime {
  readonly unit: 'minutes' | 'hours';
  readonly value: number;
}

/** Rounds to five minutes below an hour, and to whole hours from then on. */
export function roundReplyTime(minutes: number): ReplyTime {
  const roundedMinutes = Math.max(1, Math.round(minutes / MINUTE_STEP)) * MINUTE_STEP;
  return roundedMinutes < 60
    ? { unit: 'minutes', value: roundedMinutes }
    : { unit: 'hours', value: Math.round(minutes / 60) };
}
