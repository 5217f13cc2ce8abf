import { act, fireEvent, screen } from '@testing-library/react-native';
import { goTo, renderApp } from '../../test/support/renderApp';
import { testDevice } from '../../test/support/testDevice';

async function pressButton(name) {
  const button = await screen.findByRole('button', { name });
  await act(async () => fireEvent.press(button));
}

async function pickFile(result) {
  await renderApp(testDevice({ filePicker: { pickFile: async () => result } }));
  await goTo('ImportPrices');
  await pressButton('Choose a file');
}

const pickText = text =>
  pickFile({
    status: 'picked',
    file: { name: 'prices.csv', bytes: Uint8Array.from(Buffer.from(text)) },
  });

test('an oversized file gets a message that states the limit', async () => {
  await pickFile({ status: 'too-large' });
  expect(await screen.findByText(/over 20 MB/)).toBeOnTheScreen();
});

test('a row that matches a product shows its old price', async () => {
  await pickText('Name,Size,Price\nCAMPARI,70 cl,17.00');
  await pressButton('Continue');
  expect(
    await screen.findByText('In your Pantry as Campari · was £15.50'),
  ).toBeOnTheScreen();
});

test('the import button stays busy until the price review is answered', async () => {
  await pickText('Name,Size,Price\nCAMPARI,70 cl,17.00');
  await pressButton('Continue');
  await pressButton('Import 1 product');
  await screen.findAllByText('Negroni');
  expect(
    screen.getByLabelText('Checking drink costs', {
      includeHiddenElements: true,
    }),
  ).toBeBusy();
});

test('Back returns from the products to the columns', async () => {
  await pickText('Name,Size,Price\nAkvavit,70 cl,25.00');
  await pressButton('Continue');
  await screen.findByText('What do you stock?');
  await pressButton('Back');
  expect(await screen.findByText('Check the columns')).toBeOnTheScreen();
});
