import type { TestRig } from './TestRig';

import { act, fireEvent, render, screen } from '@testing-library/react-native';

import { App } from '@/App';

import { advanceTime } from './TestRig';

/** Runs `action`, then the timers and renders of `durationMs`. */
export async function performAction(action: () => unknown, durationMs = 50): Promise<void> {
  await act(async () => {
    await action();
  });
  await act(() => advanceTime(durationMs));
}

export async function renderApp(rig: TestRig): Promise<void> {
  render(<App manager={rig.manager} />);
  await act(() => advanceTime(50));
}

/** Presses the last match, which is the one in the topmost sheet. */
export async function pressControl(name: RegExp | string, role = 'button'): Promise<void> {
  await performAction(() => fireEvent.press(screen.getAllByRole(role, { name }).at(-1)));
}

export async function fillField(label: string, text: string): Promise<void> {
  await performAction(() => fireEvent.changeText(screen.getByLabelText(label), text));
}
