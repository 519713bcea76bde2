import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

// What a person does with their thumb. Where a name appears twice, the one drawn last is on top.

/** Lets queries that a tap has set off finish and redraw. */
export async function settle() {
  for (let round = 0; round < 3; round += 1) {
    await act(() => new Promise((resolve) => setTimeout(resolve, 2)));
  }
}

let taps = 0;

/** Taps the button, tab or switch that has this label or shows this text. */
export async function tap(name) {
  const targets = await screen.findAllByRole(/^(button|tab|switch|checkbox|radio)$/, {
    name,
    disabled: false,
    busy: false,
  });
  taps += 1;
  fireEvent.press(targets.at(-1));
  await settle();
}

export async function countTaps(steps) {
  const before = taps;
  await steps();
  return taps - before;
}

/** Replaces the text of the input with this label. */
export async function type(label, text) {
  const inputs = await screen.findAllByLabelText(label);
  fireEvent.changeText(inputs.at(-1), text);
  await settle();
}

/** Opens a select and picks one of its options. */
export async function choose(label, option) {
  await tap(label);
  await tap(option);
}

export async function pickDate(label, day) {
  await tap(label);
  await type('Calendar', day);
}

/** Fails unless the text comes on the screen. */
export async function see(text) {
  await waitFor(() => expect(screen.getAllByText(text).at(-1)).toBeOnTheScreen());
}

/** Fails unless a figure row or card with this label shows this value. */
export async function seeFigure(label, value) {
  await waitFor(() =>
    expect(screen.getAllByLabelText(`${label} ${value}`).at(-1)).toBeOnTheScreen(),
  );
}

/** Fails unless the text is off the screen, or goes off it. */
export async function seeNo(text) {
  await waitFor(() => expect(screen.queryAllByText(text).length).toBe(0));
}
