import type { LucideIcon } from 'lucide-react-native';
import { memo } from 'react';
import { type Tone, usePalette } from '../theme/usePalette';

interface Props {
  of: LucideIcon;
  tone?: Tone;
  size?: number;
}

/** Decoration only: the control around it carries the label. */
export const Icon = memo(function TintedIcon({
  of: Glyph,
  tone = 'stout',
  size = 20,
}: Props) {
  return <Glyph aria-hidden color={usePalette()[tone]} size={size} />;
});
