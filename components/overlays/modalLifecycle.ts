import { Keyboard, Platform, TextInput } from 'react-native';

/** `autoFocus` runs before an Android dialog has window focus, so it can fail to open the keyboard. */
function refocusInput() {
  const input = TextInput.State.currentlyFocusedInput();
  if (input && !Keyboard.isVisible()) {
    input.blur();
    input.focus();
  }
}

/** Returns the `Modal` props that call `onHidden` once the native modal has been removed. */
export function getLifecycleProps(onHidden: () => void) {
  switch (Platform.OS) {
    case 'ios':
      // `onModalHide` precedes UIKit's dismissal, which would close a picker that `onHidden` opened.
      return { onDismiss: onHidden };
    case 'android':
      return { onModalHide: onHidden, onModalShow: refocusInput };
    default:
      return { onModalHide: onHidden };
  }
}
