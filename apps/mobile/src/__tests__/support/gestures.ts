import { act, fireEvent, screen } from "@testing-library/react-native";

/** Lets time pass on the fake timers. In steps, since React renders only at the end of each. */
export async function pause(milliseconds = 400) {
  for (let step = 0; step < 4; step++)
    await act(() => jest.advanceTimersByTimeAsync(milliseconds / 4));
}

export async function choose(role, name) {
  fireEvent.press(screen.getByRole(role, { name }));
  await pause();
}

export async function tap(...names) {
  for (const name of names) await choose("button", name);
}

export const field = (label) =>
  screen.getAllByLabelText(label).find((node) => node.type === "TextInput");

export async function fill(texts) {
  for (const [label, text] of Object.entries(texts)) fireEvent.changeText(field(label), text);
  await pause();
}

export const shows = (text) => screen.queryAllByText(text).length > 0;
