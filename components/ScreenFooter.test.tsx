import { act, fireEvent, screen } from '@testing-library/react-native';
import { showToast } from '../stores/overlayStore';
import { goTo, renderApp } from '../test/support/renderApp';
import { ToastBar } from './overlays/ToastBar';

jest.useFakeTimers();

const getToastClearance = () =>
  screen.UNSAFE_getByType(ToastBar).props.clearance;

async function showToastOverFooter(height) {
  await renderApp();
  await goTo('Recipe', { recipeId: 'sample-negroni' });
  fireEvent(screen.getByText('Service view'), 'layout', {
    nativeEvent: { layout: { height } },
  });
  act(() => showToast({ message: 'Saved' }));
}

test('a toast clears the footer of the focused screen', async () => {
  await showToastOverFooter(150);
  expect(getToastClearance()).toBe(150);
});

test('a toast ignores the footer of a covered screen', async () => {
  await showToastOverFooter(150);
  await goTo('Settings', undefined);
  expect(getToastClearance()).toBe(0);
});
