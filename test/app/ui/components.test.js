import {
  fireEvent,
  render,
  screen,
  waitFor,
} from '@testing-library/react-native';
import CodeField from '../../../src/components/form/CodeField';
import Price from '../../../src/components/product/Price';
import QuantityStepper from '../../../src/components/product/QuantityStepper';
import AppText from '../../../src/components/view/AppText';
import ErrorBoundary from '../../../src/components/view/ErrorBoundary';
import QueryState from '../../../src/components/view/QueryState';
import RichText from '../../../src/components/view/RichText';

function pressButton(name) {
  fireEvent.press(screen.getByRole('button', { name }));
}

function submitTypedQty(text, onChange) {
  render(<QuantityStepper qty={1} productName="Педеа" onChange={onChange} />);
  pressButton('1 шт., ввести количество: Педеа');
  fireEvent.changeText(screen.getByLabelText('Количество'), text);
  pressButton('Готово');
}

function renderFailedQuery(overrides) {
  const query = {
    isError: true,
    error: { message: 'Нет связи' },
    ...overrides,
  };

  render(
    <QueryState query={query}>{name => <AppText>{name}</AppText>}</QueryState>,
  );
}

test('the stepper accepts a typed quantity', async () => {
  const onChange = jest.fn();

  submitTypedQty('40', onChange);

  await waitFor(() => expect(onChange).toHaveBeenCalledWith(40));
});

test.each(['', '0', '100', '1.5', 'два'])(
  'the stepper rejects the typed quantity "%s"',
  async text => {
    const onChange = jest.fn();

    submitTypedQty(text, onChange);

    expect(
      await screen.findByText('Количество — целое число от 1 до 99'),
    ).toBeOnTheScreen();
    expect(onChange).not.toHaveBeenCalled();
  },
);

test('the stepper cannot increase a quantity of 99', () => {
  render(<QuantityStepper qty={99} productName="Педеа" />);

  expect(
    screen.getByRole('button', { name: 'Увеличить количество: Педеа' }),
  ).toBeDisabled();
});

test('the code field submits the digits of pasted text', () => {
  const onComplete = jest.fn();
  render(
    <CodeField
      label="Код"
      value=""
      onChangeText={jest.fn()}
      onComplete={onComplete}
    />,
  );

  fireEvent.changeText(screen.getByLabelText('Код'), 'Код: 730 512');

  expect(onComplete.mock.calls).toEqual([['730512']]);
});

test('an old price equal to the price is not shown', () => {
  render(<Price priceKopecks={19_600} oldPriceKopecks={19_600} />);

  expect(screen.getAllByText('196,00 ₽')).toHaveLength(1);
});

test('a failed query with stored data shows the data', () => {
  renderFailedQuery({ currentData: 'Нурофен' });

  expect(screen.getByText('Нурофен')).toBeOnTheScreen();
});

test('a failed query without data offers Retry', () => {
  const refetch = jest.fn();
  renderFailedQuery({ refetch });

  pressButton('Повторить');

  expect(refetch).toHaveBeenCalledTimes(1);
});

test('rich text shows markup in a value as text', () => {
  render(
    <RichText
      i18nKey="common.cart.addProduct"
      values={{ name: '<b>5 мг/мл</b> & "Ко"' }}
    />,
  );

  expect(
    screen.getByText('В корзину: <b>5 мг/мл</b> & "Ко"'),
  ).toBeOnTheScreen();
});

test('the error boundary remounts its children on Restart', () => {
  const consoleError = jest.spyOn(console, 'error').mockImplementation();
  const Content = jest.fn(() => {
    throw new Error('Render failed');
  });
  render(
    <ErrorBoundary>
      <Content />
    </ErrorBoundary>,
  );
  consoleError.mockRestore();

  Content.mockReturnValue(<AppText>Главная</AppText>);
  pressButton('Перезапустить');

  expect(screen.getByText('Главная')).toBeOnTheScreen();
});
