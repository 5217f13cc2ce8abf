import { type ReactNode, type Ref, useState } from 'react';
import { TextInput, type TextInputProps, View } from 'react-native';
import {
  COMPACT_MAX_FONT_SCALE,
  MAX_FONT_SCALE,
} from '../contexts/MaxFontScaleContext';
import { useIsReadOnly } from '../contexts/ReadOnlyContext';
import { useAnnouncement } from '../hooks/useAnnouncement';
import { usePalette } from '../theme/usePalette';
import { Text } from './Text';

export interface FieldProps extends Omit<TextInputProps, 'style'> {
  label: string;
  /** For a field in a row that already says what it is. Screen readers still get the label. */
  hideLabel?: boolean;
  error?: string;
  /** Marks the field but leaves the words to its row, where there is room for them. */
  hideError?: boolean;
  hint?: string;
  /** Inside the box, before and after the text. A string is set as a unit. */
  leading?: ReactNode;
  trailing?: ReactNode;
  align?: keyof typeof ALIGNMENTS;
  ref?: Ref<TextInput>;
}

const ALIGNMENTS = {
  left: undefined,
  center: { textAlign: 'center' },
  right: { textAlign: 'right' },
} as const;

const affix = (node: ReactNode) =>
  typeof node === 'string' ? (
    <Text tone="smoke" maxFontSizeMultiplier={COMPACT_MAX_FONT_SCALE}>
      {node}
    </Text>
  ) : (
    node
  );

export function FieldError({ message }: { message: string | undefined }) {
  useAnnouncement(message);
  return message ? (
    <Text variant="caption" tone="cherry" role="alert">
      {message}
    </Text>
  ) : null;
}

export function Field({
  label,
  hideLabel,
  error,
  hideError,
  hint,
  leading,
  trailing,
  align = 'left',
  className = '',
  onFocus,
  onBlur,
  ...input
}: FieldProps) {
  const palette = usePalette();
  const editable = !useIsReadOnly() && input.editable !== false;
  const [focused, setFocused] = useState(false);
  const restingBorder = focused ? 'border-stout' : 'border-rim';
  return (
    <View className={`gap-1 ${className}`}>
      {!hideLabel && <Text variant="caption">{label}</Text>}
      <View
        className={`flex-row items-center gap-1.5 rounded-field border ${leading ? 'pl-3' : ''} ${trailing ? 'pr-3' : ''} ${editable ? 'bg-card' : 'bg-well'} ${error ? 'border-cherry' : restingBorder}`}
      >
        {affix(leading)}
        <TextInput
          aria-label={label}
          placeholderTextColor={palette.smoke}
          maxFontSizeMultiplier={MAX_FONT_SCALE}
          cursorColor={palette.bitters}
          textAlignVertical={input.multiline ? 'top' : 'center'}
          {...input}
          editable={editable}
          onFocus={event => {
            setFocused(true);
            onFocus?.(event);
          }}
          onBlur={event => {
            setFocused(false);
            onBlur?.(event);
          }}
          className={`w-0 flex-1 py-2.5 font-sans text-[16px] text-stout web:outline-none ${leading ? 'pl-0' : 'pl-3'} ${trailing ? 'pr-0' : 'pr-3'} ${input.multiline ? 'min-h-24' : 'min-h-11'}`}
          style={ALIGNMENTS[align]}
        />
        {affix(trailing)}
      </View>
      {!hideError && <FieldError message={error} />}
      {!error && !!hint && <Text variant="caption">{hint}</Text>}
    </View>
  );
}
