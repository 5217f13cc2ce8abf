import Scaling from 'lucide-react-native/icons/scaling';
import { useState } from 'react';
import { Button } from '../../../components/Button';
import { useAccess } from '../../../hooks/useAccess';
import type { LineFigures } from '../../../shared/bar/figures';
import type { Recipe } from '../../../shared/records/types';
import { ScaleSheet } from './ScaleSheet';

interface Props {
  recipe: Recipe;
  lines: readonly LineFigures[];
}

export function ScaleButton({ recipe, lines }: Props) {
  const { canEdit } = useAccess(recipe.teamId);
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const [firstLine, ...otherLines] = lines;
  return (
    <>
      <Button
        label="Scale"
        icon={Scaling}
        look={canEdit ? 'primary' : 'secondary'}
        className="flex-1"
        disabled={!firstLine}
        onPress={() => setIsSheetOpen(true)}
      />
      {firstLine && (
        <ScaleSheet
          recipe={recipe}
          lines={[firstLine, ...otherLines]}
          visible={isSheetOpen}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </>
  );
}
