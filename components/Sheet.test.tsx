import { act, render, screen } from '@testing-library/react-native';
import { Keyboard, Modal, Platform, TextInput } from 'react-native';
import { Sheet } from './Sheet';

function TestSheet({ title, visible = true, ...props }) {
  return (
    <Sheet title={title} visible={visible} onClose={jest.fn()} {...props} />
  );
}

const finishAnimations = () => act(() => jest.advanceTimersByTimeAsync(1_000));

async function renderSheets(element) {
  render(element);
  await finishAnimations();
}

async function rerenderSheets(element) {
  screen.rerender(element);
  await finishAnimations();
}

const createSiblings = ({ isFirstVisible }) => (
  <>
    <TestSheet title="First" visible={isFirstVisible} />
    <TestSheet title="Second" />
  </>
);

const createNested = ({ isParentVisible, isChildVisible }) => (
  <TestSheet title="Parent" visible={isParentVisible}>
    <TestSheet title="Child" visible={isChildVisible} />
  </TestSheet>
);

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test('a sheet does not open over its sibling', async () => {
  await renderSheets(createSiblings({ isFirstVisible: true }));

  expect(screen.getByText('First')).toBeOnTheScreen();
  expect(screen.queryByText('Second')).toBeNull();
});

test('a waiting sheet opens after its sibling closes', async () => {
  await renderSheets(createSiblings({ isFirstVisible: true }));
  await rerenderSheets(createSiblings({ isFirstVisible: false }));

  expect(screen.getByText('Second')).toBeOnTheScreen();
});

test('a parent sheet closes only after its child', async () => {
  await renderSheets(
    createNested({ isParentVisible: true, isChildVisible: true }),
  );
  await rerenderSheets(
    createNested({ isParentVisible: false, isChildVisible: false }),
  );
  expect(screen.queryByText('Child')).toBeNull();
  expect(screen.getByText('Parent')).toBeOnTheScreen();

  await finishAnimations();
  expect(screen.queryByText('Parent')).toBeNull();
});

test('on iOS, the native dismissal calls onHidden', async () => {
  const onHidden = jest.fn();
  await renderSheets(<TestSheet title="Menu" onHidden={onHidden} />);

  act(() => screen.UNSAFE_getByType(Modal).props.onDismiss());

  expect(onHidden).toHaveBeenCalledTimes(1);
});

test('opening a sheet dismisses the keyboard', async () => {
  jest.spyOn(Keyboard, 'isVisible').mockReturnValueOnce(true);
  const dismissKeyboard = jest.spyOn(Keyboard, 'dismiss');

  await renderSheets(<TestSheet title="Unit" />);

  expect(dismissKeyboard).toHaveBeenCalledTimes(1);
});

test('on Android, a focused input without a keyboard is focused again', async () => {
  const platform = jest.replaceProperty(Platform, 'OS', 'android');
  const input = { blur: jest.fn(), focus: jest.fn() };
  jest.spyOn(TextInput.State, 'currentlyFocusedInput').mockReturnValue(input);

  await renderSheets(<TestSheet title="Search" />);
  platform.restore();

  expect(input.focus).toHaveBeenCalledTimes(1);
});
