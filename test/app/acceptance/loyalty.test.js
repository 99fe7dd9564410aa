import { screen } from '@testing-library/react-native';
import { renderApp } from '../support/renderApp';
import { setUpTestServer } from '../support/setUpTestServer';
import { pressControl } from '../support/userActions';

const server = setUpTestServer();

test('Expiring bonuses', async () => {
  const customer = await server.createTestCustomer({ language: 'en' });
  await server.creditTestBonuses({ customer, amount: 1040 });
  await server.creditTestBonuses({
    customer,
    amount: 200,
    expiresAt: '2027-01-24',
  });
  await renderApp({ server, customer, language: 'en' });

  await pressControl('tab', 'Bonuses');

  expect(await screen.findByText('1 240 bonuses')).toBeOnTheScreen();
  expect(screen.getByText('200 expire on 24 January')).toBeOnTheScreen();
});
