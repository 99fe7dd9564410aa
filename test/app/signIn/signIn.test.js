import { act, screen } from '@testing-library/react-native';
import { renderApp } from '../support/renderApp';
import { setUpTestServer } from '../support/setUpTestServer';
import {
  fillField,
  pressButton,
  signInWithMailedCode,
} from '../support/userActions';

const server = setUpTestServer();

async function requestCode(email) {
  const app = await renderApp({ server, route: { name: 'SignIn' } });
  await fillField('Электронная почта', email);
  await pressButton('Получить код');

  return app;
}

test('shows an invalid email at the field', async () => {
  await requestCode('anna@');

  expect(await screen.findByText('Проверьте адрес почты')).toBeOnTheScreen();
});

test('clears a wrong code and says how many attempts remain', async () => {
  await requestCode('wrong@example.com');
  await screen.findByLabelText('Код из письма');
  const code = await server.mailbox.getLatestCode('wrong@example.com');

  await fillField('Код из письма', code === '000000' ? '000001' : '000000');

  expect(
    await screen.findByText('Неверный код. Осталось попыток: 4'),
  ).toBeOnTheScreen();
  expect(screen.getByLabelText('Код из письма')).toHaveDisplayValue('');
});

test('offers to resend the code after 60 seconds', async () => {
  const app = await requestCode('resend@example.com');
  await screen.findByText(/Повторная отправка через/);

  await act(() => app.services.clock.advanceTime(60_000));

  expect(
    await screen.findByRole('button', { name: 'Отправить код ещё раз' }),
  ).toBeOnTheScreen();
});

test('goes on to the code step when a code was mailed under a minute ago', async () => {
  await server.api.post('/auth/request-code', { email: 'again@example.com' });

  await requestCode('again@example.com');

  expect(await screen.findByLabelText('Код из письма')).toBeOnTheScreen();
});

test('requires consent, which starts unticked, at the first sign-in', async () => {
  await renderApp({ server, route: { name: 'SignIn' } });
  await signInWithMailedCode(server, 'first@example.com');
  await fillField('Имя', 'Ольга');
  await fillField('Телефон', '8 916 123-45-67');

  await pressButton('Продолжить');

  expect(
    await screen.findByText('Без согласия мы не сможем оформить заказ'),
  ).toBeOnTheScreen();
});
