import { act, fireEvent, screen } from '@testing-library/react-native';
import { sampleId } from '../../dev/samples/pours';
import { settingsFor } from '../../services/regionDefaults';
import { openLibraryStore } from '../../stores/libraryStore';
import { goTo, renderApp } from '../../test/support/renderApp';
import { testDevice } from '../../test/support/testDevice';

jest.useFakeTimers();

const productId = sampleId('gin');

/** Returns the gin's stored price after Apply is pressed. */
async function applyResearchedPrice(price) {
  const device = testDevice();
  const readState = () =>
    openLibraryStore(
      device.storage.open('local'),
      settingsFor(device.locale),
    ).getState();
  const suggestion = {
    field: 'price',
    values: {
      price,
      currency: 'GBP',
      size: '700',
      sizeUnit: 'ml',
      packCount: 1,
    },
    sourceUrl: 'https://shop.example/gin',
    sourceTitle: 'Shop',
  };
  const result = { productName: 'London dry gin', suggestions: [suggestion] };
  readState().commit([], { notes: { [`research.${productId}`]: result } });
  await renderApp(device);
  await goTo('Research', { productId });
  fireEvent.press(screen.getByRole('checkbox'));
  await act(async () => fireEvent.press(screen.getByText('Apply 1 change')));
  return readState().library.product.get(productId).price;
}

test('a researched price that puts nothing over target is saved at once', async () => {
  expect(await applyResearchedPrice('20')).toBe('20');
});

test('a researched price that puts a drink over target waits for the review', async () => {
  expect(Number(await applyResearchedPrice('29'))).toBe(19.5);
  expect(screen.getByText('Save with 1 suggested price')).toBeOnTheScreen();
});
