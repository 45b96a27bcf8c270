import { screen, userEvent, within } from '@testing-library/react-native';

/** Waits for the button, then presses it. */
export async function pressButton(name: string | RegExp): Promise<void> {
  await userEvent.press(await screen.findByRole('button', { name }));
}

/** Waits for the field, then replaces its text. */
export async function fillField(label: string, text: string): Promise<void> {
  await userEvent.paste(await screen.findByLabelText(label), text);
}

export async function selectOption(groupLabel: string, name: string | RegExp): Promise<void> {
  const group = within(await screen.findByLabelText(groupLabel));
  await userEvent.press(group.getByRole('radio', { name }));
}
