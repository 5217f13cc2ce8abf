import { useColorScheme } from 'react-native';
import palettes from './palette.json';

/** The colours that text and icons come in. */
export type Tone = 'stout' | 'oak' | 'smoke' | 'paper' | 'on-bitters' | Accent;

/** The colours that also have a tint to stand on. */
export type Accent = 'bitters' | 'mint' | 'amber' | 'cherry' | 'tonic';

export const TINTS: Record<Accent, string> = {
  bitters: 'bg-bitters-tint',
  mint: 'bg-mint-tint',
  amber: 'bg-amber-tint',
  cherry: 'bg-cherry-tint',
  tonic: 'bg-tonic-tint',
};

/** Colour values for what class names can't reach, such as icons and drawings. */
export const usePalette = () =>
  palettes[useColorScheme() === 'dark' ? 'dark' : 'light'];
