const MINUTE_MS = 60_000;
const WARNING_THRESHOLD_HOURS = 24;
const URGENT_THRESHOLD_HOURS = 6;

export interface Countdown {
  readonly urgency: 'normal' | 'warning' | 'urgent' | 'elapsed';
  readonly hours: number;
  readonly minutes: number;
}

function getUrgency(remainingMinutes: number): Countdown['urgency'] {
  if (remainingMinutes === 0) {
    return 'elapsed';
  }
  if (remainingMinutes < URGENT_THRESHOLD_HOURS * 60) {
    return 'urgent';
  }
  return remainingMinutes < WARNING_THRESHOLD_HOURS * 60 ? 'warning' : 'normal';
}

/** Rounds up to the minute, so that the countdown reaches zero at `deadline` and not before. */
export function calculateCountdown(deadline: string, nowMs: number): Countdown {
  const remainingMinutes = Math.max(0, Math.ceil((Date.parse(deadline) - nowMs) / MINUTE_MS));
  return {
    urgency: getUrgency(remainingMinutes),
    hours: Math.floor(remainingMinutes / 60),
    minutes: remainingMinutes % 60,
  };
}
