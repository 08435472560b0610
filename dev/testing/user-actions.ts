import { screen, userEvent } from '@testing-library/react-native';
import { advanceTime } from './timers';

/** Waits for the control with this role and accessible name, then presses it. */
export async function pressControl(role: string, name: string | RegExp): Promise<void> {
  await userEvent.press(await screen.findByRole(role, { name, disabled: false }));
  await advanceTime(0);
}

export function pressButton(name: string | RegExp): Promise<void> {
  return pressControl('button', name);
}

/** Replaces the text of the field with this label. */
export async function fillField(label: string | RegExp, text: string): Promise<void> {
  await userEvent.paste(await screen.findByLabelText(label), text);
  await advanceTime(0);
}
