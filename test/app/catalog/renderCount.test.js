import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { listRowNames } from '../support/productRows';
import { setListViewportHeight } from '../support/setListViewportHeight';
import { renderApp } from '../support/renderApp';
import { setUpTestServer } from '../support/setUpTestServer';

const server = setUpTestServer();

const mockOnRender = jest.fn();

function mockProfiledModule(path, getProfilerId) {
  const { Profiler } = jest.requireActual('react');
  const Component = jest.requireActual(path).default;

  function ProfiledComponent(props) {
    return (
      <Profiler id={getProfilerId(props)} onRender={mockOnRender}>
        <Component {...props} />
      </Profiler>
    );
  }

  return { __esModule: true, default: ProfiledComponent };
}

jest.mock('../../../src/components/product/ProductRow', () =>
  mockProfiledModule(
    '../../../src/components/product/ProductRow',
    ({ product }) => `row: ${product.name}`,
  ),
);
jest.mock('../../../src/components/view/CartButton', () =>
  mockProfiledModule(
    '../../../src/components/view/CartButton',
    () => 'cart button',
  ),
);
// Every part of a screen contains text, so a render of any other part is recorded here.
jest.mock('../../../src/components/view/AppText', () =>
  mockProfiledModule(
    '../../../src/components/view/AppText',
    ({ children }) => `text: ${children}`,
  ),
);

test('adding one item in a list of 100 renders only its row and the cart badge', async () => {
  const products = Array.from({ length: 100 }, (_, index) => ({
    name: `Амоксициллин ${index + 1}`,
    rx: true,
  }));
  await server.replaceTestCatalog({ products });
  setListViewportHeight(12_000);
  await renderApp({
    server,
    route: { name: 'Search', params: { query: 'амоксициллин' } },
  });
  await waitFor(() => expect(listRowNames()).toHaveLength(100), {
    interval: 500,
    timeout: 50_000,
  });
  const addButton = screen.getByLabelText('В корзину: Амоксициллин 50');
  mockOnRender.mockClear();

  fireEvent.press(addButton);

  const renderedIds = new Set(mockOnRender.mock.calls.map(([id]) => id));
  expect(renderedIds).toEqual(
    new Set(['row: Амоксициллин 50', 'cart button', 'text: 1']),
  );
});
