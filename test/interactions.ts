import {act, fireEvent, screen} from '@testing-library/react-native';

const FRAME_MS = 16;

/** Runs `action` and one frame, in which the store notifies the screen of finished requests. */
export function runAndRender(action: () => unknown): Promise<void> {
  return act(async () => {
    await action();
    await jest.advanceTimersByTimeAsync(FRAME_MS);
  });
}

/** Resolves when the button's handler has, including any request that it awaits. */
export async function pressButton(name: string | RegExp): Promise<void> {
  const button = await screen.findByRole('button', {name});
  await runAndRender(() => fireEvent.press(button));
}

/** Presses twice before the render that disables the button. */
export async function doubleTapButton(name: string): Promise<void> {
  const button = await screen.findByRole('button', {name});
  await runAndRender(() => {
    fireEvent.press(button);
    fireEvent.press(button);
  });
}

export async function enterText(label: string, text: string): Promise<void> {
  const input = await screen.findByLabelText(label);
  await runAndRender(() => fireEvent.changeText(input, text));
}

export function pullToRefresh(listTestId: string): Promise<void> {
  return runAndRender(screen.getByTestId(listTestId).props.refreshControl.props.onRefresh);
}
