import { act, fireEvent, screen } from '@testing-library/react-native';
import { router } from 'expo-router';

/** Long enough for a command and its reply on the fake transport. */
const RESPONSE_TIME_MS = 100;

export async function advanceTime(durationMs: number): Promise<void> {
  await act(() => jest.advanceTimersByTimeAsync(durationMs));
}

/** Changes something outside the app, such as the simulator's range, and lets the app respond. */
export async function changeEnvironment(change: () => void): Promise<void> {
  await act(change);
  await advanceTime(RESPONSE_TIME_MS);
}

async function pressRole(role: string, name: string | RegExp): Promise<void> {
  await fireEvent.press(screen.getByRole(role, { name }));
  await advanceTime(RESPONSE_TIME_MS);
}

export function pressButton(name: string | RegExp): Promise<void> {
  return pressRole('button', name);
}

/** Waits first, because Stop ignores a tap that follows Start like the second of a double tap. */
export async function pressStop(): Promise<void> {
  await advanceTime(500);
  await pressButton('Stop');
}

export function selectOption(name: string): Promise<void> {
  return pressRole('radio', name);
}

export function toggleCheckbox(name: string): Promise<void> {
  return pressRole('checkbox', name);
}

export function toggleSwitch(name: string): Promise<void> {
  return pressRole('switch', name);
}

export async function openTab(title: string): Promise<void> {
  await fireEvent.press(screen.getByLabelText(`${title} tab`));
  await advanceTime(RESPONSE_TIME_MS);
}

export function goBack(): Promise<void> {
  return changeEnvironment(() => router.back());
}

/** Types each text into the field whose label is its key. */
export async function fillFields(textByLabel: Record<string, string>): Promise<void> {
  for (const [label, text] of Object.entries(textByLabel)) {
    await fireEvent.changeText(screen.getByLabelText(label), text);
  }
}
