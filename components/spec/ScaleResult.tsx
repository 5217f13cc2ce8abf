import { type ReactNode, useState } from 'react';
import { View } from 'react-native';
import { Notice } from '../Notice';

/** A scale sheet's figures. With none, it keeps their height, or the sheet would drop away from under the thumb. */
export function ScaleResult({ children }: { children: ReactNode }) {
  const [height, setHeight] = useState(0);
  return (
    <View
      className="gap-3.5"
      style={children ? undefined : { minHeight: height }}
      onLayout={event => setHeight(event.nativeEvent.layout.height)}
    >
      {children || (
        <Notice message="Correct the marked field to see the batch." />
      )}
    </View>
  );
}
