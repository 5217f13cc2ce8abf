import { useNavigation } from '@react-navigation/native';
import FlaskConical from 'lucide-react-native/icons/flask-conical';
import Plus from 'lucide-react-native/icons/plus';
import { memo } from 'react';
import { BlankSlate } from '../../components/BlankSlate';
import { Button } from '../../components/Button';
import { SwipeRow } from '../../components/SwipeRow';
import { useAccess } from '../../hooks/useAccess';
import { useDeleteIngredient } from '../../hooks/useDeleteIngredient';
import { useRecords } from '../../hooks/useLibrary';
import type { Prep } from '../../shared/records/types';
import { LibraryPage } from '../library/LibraryPage';
import { useNameSearch } from '../library/useNameSearch';
import { PrepRow } from './PrepRow';

const PrepResult = memo(({ prep }: { prep: Prep }) => {
  const { navigate } = useNavigation();
  const deletePrep = useDeleteIngredient();
  const { canEdit } = useAccess(prep.teamId);
  return (
    <SwipeRow
      id={prep.id}
      name={prep.name}
      readOnly={!canEdit}
      onPress={() => navigate('Prep', { prepId: prep.id })}
      onDelete={() => deletePrep(prep)}
    >
      <PrepRow prep={prep} />
    </SwipeRow>
  );
});

const renderPrep = ({ item }: { item: Prep }) => <PrepResult prep={item} />;

export function PrepsTab() {
  const { navigate } = useNavigation();
  const preps = useRecords('prep');
  const search = useNameSearch(preps);
  return (
    <LibraryPage
      {...search}
      title="Preps"
      searchLabel="Search preps"
      renderItem={renderPrep}
      welcome={
        preps.length === 0 && (
          <BlankSlate
            icon={FlaskConical}
            title="No preps yet"
            message="Write down a syrup, cordial or infusion once. Its cost, strength and allergens carry into every drink that uses it."
          >
            <Button
              label="New prep"
              icon={Plus}
              onPress={() => navigate('PrepEditor')}
            />
          </BlankSlate>
        )
      }
    />
  );
}
