import FlaskConical from 'lucide-react-native/icons/flask-conical';
import { BlankSlate } from '../../components/BlankSlate';
import { useRecords } from '../../hooks/useLibrary';
import type { Prep } from '../../shared/records/types';
import { LibraryPage } from '../library/LibraryPage';
import { useNameSearch } from '../library/useNameSearch';
import { PrepRow } from './PrepRow';

const renderPrep = ({ item }: { item: Prep }) => <PrepRow prep={item} />;

export function PrepsTab() {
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
            message="Your house syrups, cordials and infusions are listed here, with what each costs a litre."
          />
        )
      }
    />
  );
}
