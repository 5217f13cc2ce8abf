import { useFocusEffect } from '@react-navigation/native';
import { useCallback } from 'react';
import { useDevice } from '../../contexts/DeviceContext';

/** Disables the screen timeout while the calling screen is focused. */
export function useKeepAwake() {
  const { keepAwake } = useDevice();
  useFocusEffect(
    useCallback(() => {
      keepAwake.activate();
      return () => keepAwake.deactivate();
    }, [keepAwake]),
  );
}
