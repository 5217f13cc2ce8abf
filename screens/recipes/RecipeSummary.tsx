import { FigureStrip } from '../../components/FigureStrip';
import { GlassTile } from '../../components/GlassTile';
import { SpecHeading } from '../../components/spec/SpecHeading';
import { useAccess } from '../../hooks/useAccess';
import { useFormat } from '../../hooks/useFormat';
import type { RecipeFigures } from '../../shared/bar/figures';
import {
  costHeadline,
  dotted,
  strengthHeadline,
  volumeHeadline,
} from '../../shared/documents/wording';
import type { Recipe } from '../../shared/records/types';

interface Props {
  recipe: Recipe;
  figures: RecipeFigures;
}

/** The drink's picture, name, marks and headline figures. */
export function RecipeSummary({ recipe, figures }: Props) {
  const format = useFormat();
  const { canSeeCosts } = useAccess(recipe.teamId);
  const { strength, costPerServe } = figures;
  return (
    <>
      <SpecHeading
        picture={<GlassTile recipe={recipe} size={88} />}
        name={recipe.name}
        teamId={recipe.teamId}
        subtitle={dotted(recipe.glass, recipe.garnish)}
        strength={strength}
        cost={costPerServe}
      />
      <FigureStrip
        figures={[
          strengthHeadline(strength, format),
          volumeHeadline(recipe, figures, format),
          canSeeCosts && costHeadline(costPerServe, format, 'per serve'),
        ]}
      />
    </>
  );
}
