import { screen, userEvent } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { advanceTime } from './timers';

/** Waits for the control with this role and accessible name, then presses it. */
export async function pressControl(role: string, name: string | RegExp): Promise<void> {
  await userEvent.press(await screen.findByRole(role, { name, disabled: false }));
  await advanceTime(0);
}

export function pressButton(name: string | RegExp): Promise<void> {
  return pressControl('button', name);
}

/** React Navigation gives a tab the role `button` on iOS, where its name also states its position. */
export function pressTab(title: string): Promise<void> {
  return pressControl(Platform.OS === 'ios' ? 'button' : 'tab', new RegExp(`^${title}\\b`));
}

/** Replaces the text of the field with this label. */
export async function fillField(label: string | RegExp, text: string): Promise<void> {
  await userEvent.paste(await screen.findByLabelText(label), text);
  await advanceTime(0);
}
