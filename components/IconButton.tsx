import type { LucideIcon } from 'lucide-react-native';
import { Pressable } from 'react-native';
import { lift } from '../theme/shadows';
import type { Tone } from '../theme/usePalette';
import { Icon } from './Icon';

const SURFACES = { raised: 'bg-card', primary: 'bg-bitters', bare: '' };

interface Props {
  icon: LucideIcon;
  label: string;
  onPress(): void;
  look?: keyof typeof SURFACES;
  tone?: Tone;
  disabled?: boolean;
  className?: string;
}

export function IconButton({
  icon,
  label,
  onPress,
  look = 'raised',
  tone,
  disabled,
  className = '',
}: Props) {
  return (
    <Pressable
      role="button"
      aria-label={label}
      disabled={disabled}
      onPress={() => onPress()}
      className={`h-11 w-11 items-center justify-center rounded-full active:opacity-60 ${SURFACES[look]} ${disabled ? 'opacity-40' : ''} ${className}`}
      style={look === 'raised' ? lift.low : undefined}
    >
      <Icon of={icon} tone={look === 'primary' ? 'on-bitters' : tone} />
    </Pressable>
  );
}
