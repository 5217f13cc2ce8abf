import { useFocusEffect } from '@react-navigation/native';
import { type ReactNode, useCallback, useState } from 'react';
import { View } from 'react-native';
import { setFooterHeight } from '../stores/overlayStore';

/** Publishes its height while its screen is focused, so that a toast stays above it. */
export function ScreenFooter({ children }: { children: ReactNode }) {
  const [height, setHeight] = useState(0);
  useFocusEffect(
    useCallback(() => {
      setFooterHeight(height);
      return () => setFooterHeight(0);
    }, [height]),
  );
  return (
    <View
      className="gap-2.5 px-4 pb-4 pt-2"
      onLayout={event => setHeight(event.nativeEvent.layout.height)}
    >
      {children}
    </View>
  );
}
