import Pencil from 'lucide-react-native/icons/pencil';
import Scaling from 'lucide-react-native/icons/scaling';
import { useState } from 'react';
import { Button } from '../../components/Button';
import { GoneScreen } from '../../components/GoneScreen';
import { IconButton } from '../../components/IconButton';
import { FollowedCopyNotice } from '../../components/links/FollowedCopyNotice';
import { Screen } from '../../components/Screen';
import { MoreButton } from '../../components/spec/MoreButton';
import { useAccess } from '../../hooks/useAccess';
import { useDeleteIngredient } from '../../hooks/useDeleteIngredient';
import { useRecord } from '../../hooks/useLibrary';
import type { RouteProps } from '../../navigation/types';
import { UsedInList } from '../library/UsedInList';
import { PrepScaleSheet } from './PrepScaleSheet';
import { PrepSummary } from './PrepSummary';

export function PrepScreen({ navigation, route }: RouteProps<'Prep'>) {
  const { prepId } = route.params;
  const prep = useRecord('prep', prepId);
  const deletePrep = useDeleteIngredient();
  const { canEdit } = useAccess(prep?.teamId);
  const [scaling, setScaling] = useState(false);
  if (!prep) {
    return <GoneScreen what="prep" />;
  }
  const edit = () => navigation.navigate('PrepEditor', { prepId });

  return (
    <Screen
      scrolls={false}
      actions={
        <>
          {canEdit && <IconButton icon={Pencil} label="Edit" onPress={edit} />}
          <MoreButton
            spec={prep}
            onDelete={() => deletePrep(prep, navigation.goBack)}
          />
        </>
      }
      footer={
        <Button
          label="Scale and export"
          icon={Scaling}
          disabled={prep.lines.length === 0}
          onPress={() => setScaling(true)}
        />
      }
    >
      <UsedInList
        ingredient={prep}
        header={
          <>
            <PrepSummary prep={prep} onEdit={edit} />
            <FollowedCopyNotice record={prep} />
          </>
        }
      />
      <PrepScaleSheet
        prep={prep}
        visible={scaling}
        onClose={() => setScaling(false)}
      />
    </Screen>
  );
}
