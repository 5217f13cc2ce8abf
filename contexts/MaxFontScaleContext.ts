import { createContext } from 'react';

/** Content follows the system's text size up to WCAG's 200%. */
export const MAX_FONT_SCALE = 2;

/** For headers, tabs and pinned figures, which cannot scroll or wrap. */
export const COMPACT_MAX_FONT_SCALE = 1.3;

/** The `maxFontSizeMultiplier` of every `Text` below it. */
export const MaxFontScaleContext = createContext(MAX_FONT_SCALE);
