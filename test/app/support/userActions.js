import { screen, userEvent, waitFor } from '@testing-library/react-native';

/** Waits until the control is on the screen and enabled, then presses it. */
export async function pressControl(role, name) {
  await userEvent.press(
    await screen.findByRole(role, { name, disabled: false }),
  );
}

export function pressButton(name) {
  return pressControl('button', name);
}

export async function fillField(label, text) {
  await userEvent.paste(await screen.findByLabelText(label), text);
}

/** Completes the email and code steps of the open sign-in screen, in Russian. */
export async function signInWithMailedCode(server, email) {
  await fillField('Электронная почта', email);
  await pressButton('Получить код');
  await enterMailedCode(server, email);
}

export async function enterMailedCode(server, email) {
  await waitFor(() => screen.getByLabelText('Код из письма'));
  await fillField('Код из письма', await server.mailbox.getLatestCode(email));
}
