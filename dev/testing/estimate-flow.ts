import { pressButton } from './user-actions';

// Each function goes from Home to its screen, as a guest does.

export async function openDamages(): Promise<void> {
  await pressButton('New estimate');
  await pressButton(/Body impact/);
}

/** Opens Damages with one item, the left door, which has one photo. */
export async function createDraft(): Promise<void> {
  await openDamages();
  await pressButton('Add left door');
  await pressButton('Take photo');
}

export async function openAnalysis(): Promise<void> {
  await createDraft();
  await pressButton('Analyse');
}

/** Expands the vehicle and deadline card of Analysis, and picks a date such as `15 January`. */
export async function chooseDeadline(dayAndMonth: string): Promise<void> {
  await pressButton(/^Vehicle and deadline/);
  await pressButton(/^I need the car back by/);
  await pressButton(new RegExp(` ${dayAndMonth}$`));
}

export async function openLocation(): Promise<void> {
  await openAnalysis();
  await pressButton('See prices');
}

export async function openResults(): Promise<void> {
  await openLocation();
  await pressButton('Use my position');
}
