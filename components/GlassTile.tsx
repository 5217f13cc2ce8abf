import { memo } from 'react';
import Svg, { Path, Rect } from 'react-native-svg';
import { useStored } from '../hooks/useLibrary';
import type { HasLines } from '../shared/bar/blend';
import { GLASS_CANVAS, glassShape } from '../shared/drawing/glasses';
import { drinkTint } from '../shared/drawing/tint';
import type { Library } from '../shared/records/types';
import { usePalette } from '../theme/usePalette';

interface Props {
  recipe: HasLines & { glass: string };
  size?: number;
  /** Resolves the ingredients of a recipe that is not in the user's library. */
  library?: Library;
}

/** A drink's picture: its glass, filled with the colour of what goes in it. */
export const GlassTile = memo(({ recipe, size = 52, library }: Props) => {
  const { well, oak } = usePalette();
  const tint = useStored(state => drinkTint(recipe, library ?? state.library));
  const { outline, liquid, sparkle } = glassShape(recipe.glass);
  return (
    <Svg
      aria-hidden
      width={size}
      height={size}
      viewBox={`0 0 ${GLASS_CANVAS} ${GLASS_CANVAS}`}
      fill="none"
      strokeWidth={size > 64 ? 1.1 : 1.35}
      strokeLinecap="round"
      strokeLinejoin="round"
    >
      <Rect width={GLASS_CANVAS} height={GLASS_CANVAS} rx={13} fill={well} />
      <Path d={liquid} fill={tint} />
      <Path d={sparkle} stroke="white" strokeOpacity={0.6} />
      <Path d={outline} stroke={oak} />
    </Svg>
  );
});
