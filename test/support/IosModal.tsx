import { useEffect, useRef } from 'react';

const PresetModal = jest.requireActual(
  '@react-native/jest-preset/jest/mocks/Modal',
).default;

/** The preset's `Modal` mock, plus the `onDismiss` event that iOS sends after it hides. */
export function IosModal(props) {
  const wasVisible = useRef(props.visible);
  useEffect(() => {
    if (wasVisible.current && !props.visible) {
      props.onDismiss?.();
    }
    wasVisible.current = props.visible;
  });
  return <PresetModal {...props} />;
}
