import { screen } from '@testing-library/react-native';
import { sortPharmacyChoices } from '../../../src/screens/cart/sortPharmacyChoices';
import { renderCart } from '../support/renderOrdering';
import { setUpTestServer } from '../support/setUpTestServer';
import { pressButton } from '../support/userActions';

const server = setUpTestServer();

test('names the packs that a pharmacy lacks, with the total of those it has', async () => {
  const { product } = await server.createPickupFixture({ stockQty: 25 });
  await renderCart(server, { product, qty: 40 });

  await pressButton(/Выбрать аптеку/);

  expect(
    await screen.findByRole('radio', {
      name: /Только 25 из 40 шт\.: Нурофен Форте/,
    }),
  ).toHaveTextContent(/12 500,00 ₽/);
});

test('sorts by coverage, then open before closed, then by distance', () => {
  const pharmaciesByDistance = [
    { id: 'partial', coveredLineCount: 3, is24h: true },
    { id: 'closed', coveredLineCount: 4, is24h: false },
    { id: 'nearer', coveredLineCount: 4, is24h: true },
    { id: 'farther', coveredLineCount: 4, is24h: true },
  ].map(fields => ({
    ...fields,
    pharmacyId: fields.id,
    hours: [],
    specialHours: [],
    missingLines: [],
  }));

  const choices = sortPharmacyChoices({
    pharmacies: pharmaciesByDistance,
    coverage: pharmaciesByDistance,
    now: new Date(0),
  });

  expect(choices.map(choice => choice.pharmacyId)).toEqual([
    'nearer',
    'farther',
    'closed',
    'partial',
  ]);
});
