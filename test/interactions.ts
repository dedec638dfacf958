import { act, fireEvent, screen } from '@testing-library/react-native';

/** Waits for the control with `role` and `name`, presses the first match, and lets effects run. */
export async function pressControl(role: string, name: string | RegExp) {
  const [control] = await screen.findAllByRole(role, { name });
  await act(async () => fireEvent.press(control));
}

export function pressButton(name: string | RegExp) {
  return pressControl('button', name);
}
