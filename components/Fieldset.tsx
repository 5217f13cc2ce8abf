import { type ReactNode, useEffect } from 'react';
import { Keyboard, View } from 'react-native';
import { ReadOnlyContext } from '../contexts/ReadOnlyContext';

interface Props {
  readOnly: boolean;
  children: ReactNode;
}

/** Groups form controls so that all can be made read-only without losing their values. */
export function Fieldset({ readOnly, children }: Props) {
  useEffect(() => {
    if (readOnly) {
      Keyboard.dismiss();
    }
  }, [readOnly]);

  return (
    <ReadOnlyContext value={readOnly}>
      <View className="gap-4" pointerEvents={readOnly ? 'none' : 'auto'}>
        {children}
      </View>
    </ReadOnlyContext>
  );
}
