import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { useState } from 'react';
import { Pressable, View } from 'react-native';
import { FieldError } from '../../../components/Field';
import { Icon } from '../../../components/Icon';
import { Text } from '../../../components/Text';
import type { RecordKind } from './createQuickActions';
import { RecordNameSheet } from './RecordNameSheet';

interface Props {
  label: string;
  kind: RecordKind;
  value: string;
  error?: string;
  onChange(name: string): void;
}

export function RecordNameField({
  label,
  kind,
  value,
  error,
  onChange,
}: Props) {
  const [isOpen, setIsOpen] = useState(false);
  const displayText = value || `Choose a ${kind}`;

  function handleDone(name?: string) {
    setIsOpen(false);
    if (name) {
      onChange(name);
    }
  }

  return (
    <View className="gap-1">
      <Text variant="caption">{label}</Text>
      <Pressable
        role="button"
        aria-label={`${label}: ${displayText}`}
        onPress={() => setIsOpen(true)}
        className={`min-h-11 flex-row items-center gap-1.5 rounded-field border bg-card px-3 py-2.5 active:opacity-60 ${error ? 'border-cherry' : 'border-rim'}`}
      >
        <Text tone={value ? 'stout' : 'smoke'} className="flex-1">
          {displayText}
        </Text>
        <Icon of={ChevronDown} tone="smoke" size={18} />
      </Pressable>
      <FieldError message={error} />
      {isOpen && <RecordNameSheet kind={kind} onDone={handleDone} />}
    </View>
  );
}
