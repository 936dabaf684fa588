import {fireEvent, screen} from '@testing-library/react-native';

/** Waits for each button in turn and presses it. */
export async function pressButton(
  ...names: (string | RegExp)[]
): Promise<void> {
  for (const name of names) {
    fireEvent.press(await screen.findByRole('button', {name}));
  }
}
