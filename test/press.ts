import { act, fireEvent, screen } from '@testing-library/react-native';

/** Waits for a control, presses it, and lets the promises that it starts settle. */
export async function press(
  name: string | RegExp,
  role = 'button',
): Promise<void> {
  const element = await screen.findByRole(role, { name });
  await act(async () => fireEvent.press(element));
}
