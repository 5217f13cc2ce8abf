import { goTo, renderApp } from '../../test/support/renderApp';
import { testDevice } from '../../test/support/testDevice';

async function openServiceView() {
  const device = testDevice();
  await renderApp(device);
  await goTo('Service', { recipeId: 'sample-negroni' });
  return device;
}

test('the Service view disables the screen timeout', async () => {
  const { keepAwake } = await openServiceView();

  expect(keepAwake.activate).toHaveBeenCalledTimes(1);
  expect(keepAwake.deactivate).not.toHaveBeenCalled();
});

test('a screen pushed over the Service view restores the timeout', async () => {
  const { keepAwake } = await openServiceView();

  await goTo('Settings', undefined);

  expect(keepAwake.deactivate).toHaveBeenCalledTimes(1);
});
