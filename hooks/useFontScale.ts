import { useWindowDimensions } from 'react-native';
import {
  COMPACT_MAX_FONT_SCALE,
  MAX_FONT_SCALE,
} from '../contexts/MaxFontScaleContext';

/** Returns the factor by which body text is enlarged, for a width that must grow with its text. */
export function useFontScale() {
  const { fontScale } = useWindowDimensions();
  return Math.min(Math.max(fontScale, 1), MAX_FONT_SCALE);
}

/** True when text is too large for several columns to share a phone's width. */
export const useIsLargeText = () => useFontScale() > COMPACT_MAX_FONT_SCALE;
