import { fireEvent, screen, within } from '@testing-library/react-native';
import { ShopScreen } from '../../screens/ordering/shop/ShopScreen';
import { createOffer } from '../support/offers';
import { createSession, createTestPhone } from '../support/phone';
import { renderWithProviders } from '../support/render';

const ROW_COUNT = 1000;

async function renderShop() {
  const items = Array.from({ length: ROW_COUNT }, (_item, index) =>
    createOffer({ specId: String(index + 1) }),
  );
  const phone = createTestPhone();
  phone.server.setRoute('GET /shop', { body: { items, nextCursor: null } });
  await renderWithProviders(<ShopScreen route={{ params: undefined }} />, {
    phone,
    session: createSession(),
  });
  return within(await screen.findByTestId('shop-row-2'));
}

/** A row that renders gives its card a new props object. */
function listRowsRenderedBy(action: () => void) {
  const getRowProps = () =>
    screen.getAllByTestId(/^shop-row-/).map(row => row.props);
  const previousProps = getRowProps();
  action();
  return getRowProps()
    .filter(props => !previousProps.includes(props))
    .map(props => props.testID);
}

test('a 1,000-row Shop mounts only the first rows', async () => {
  await renderShop();

  expect(screen.getAllByTestId(/^shop-row-/).length).toBeLessThan(30);
});

test.each([
  ['changing one quantity', 'quantity-increase'],
  ['adding to the cart', 'add-to-cart'],
])('%s in a 1,000-row Shop renders one row', async (_name, testID) => {
  const row = await renderShop();

  const renderedRows = listRowsRenderedBy(() =>
    fireEvent.press(row.getByTestId(testID)),
  );

  expect(renderedRows).toEqual(['shop-row-2']);
});
