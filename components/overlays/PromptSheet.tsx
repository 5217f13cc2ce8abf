import Check from 'lucide-react-native/icons/check';
import { useState } from 'react';
import { View } from 'react-native';
import {
  type MenuItem,
  type Prompt,
  useOverlays,
} from '../../stores/overlayStore';
import { Button } from '../Button';
import { RowCard } from '../Card';
import { Icon } from '../Icon';
import { Row } from '../Row';
import { Text } from '../Text';
import { SheetFrame } from './SheetFrame';

export function PromptSheet({ prompt }: { prompt: Prompt }) {
  const [answer, setAnswer] = useState<MenuItem | 'dismissed'>();
  const dismiss = () => setAnswer(earlier => earlier ?? 'dismissed');

  // The answer waits for the sheet to go, since it may open a system picker or close the sheet below.
  const finish = () => {
    useOverlays.setState({ prompt: null });
    if (answer === 'dismissed') {
      prompt.onDismiss?.();
    } else {
      answer?.onPress();
    }
  };

  return (
    <SheetFrame
      visible={!answer}
      title={prompt.title}
      onClose={dismiss}
      onHidden={finish}
    >
      {!!prompt.message && <Text>{prompt.message}</Text>}
      {prompt.layout === 'menu' ? (
        <RowCard>
          {prompt.items.map((item, index) => (
            <Row
              key={index}
              title={item.label}
              detail={item.detail}
              icon={item.icon}
              tone={item.danger ? 'cherry' : undefined}
              role={item.selected === undefined ? 'button' : 'radio'}
              aria-checked={item.selected}
              trailing={
                item.selected ? <Icon of={Check} tone="bitters" /> : null
              }
              onPress={() => setAnswer(item)}
            />
          ))}
        </RowCard>
      ) : (
        <View className="gap-2.5">
          {prompt.items.map(item => (
            <Button
              key={item.label}
              label={item.label}
              look={item.danger ? 'danger' : 'primary'}
              onPress={() => setAnswer(item)}
            />
          ))}
          <Button
            label={prompt.cancelLabel ?? 'Cancel'}
            look="secondary"
            onPress={dismiss}
          />
        </View>
      )}
    </SheetFrame>
  );
}
