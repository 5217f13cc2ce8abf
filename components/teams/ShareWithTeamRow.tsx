import { useNavigation } from '@react-navigation/native';
import Users from 'lucide-react-native/icons/users';
import { useState } from 'react';
import { useAccess, useTeams } from '../../hooks/useAccess';
import type { Team } from '../../shared/api/teams';
import type { DrinkList, Recipe } from '../../shared/records/types';
import { getAccess } from '../../shared/teams/access';
import { showMenu, showToast } from '../../stores/overlayStore';
import { Row } from '../Row';
import { TeamShareSheet } from './TeamShareSheet';

interface Props {
  record: Recipe | DrinkList;
  /** Closes the enclosing sheet before the row navigates to another screen. */
  onClose(): void;
}

export function ShareWithTeamRow({ record, onClose }: Props) {
  const { navigate } = useNavigation();
  const teams = useTeams();
  const { team: currentTeam, canEdit } = useAccess(record.teamId);
  const [targetTeam, setTargetTeam] = useState<Team>();
  const candidates = teams.filter(
    ({ id }) => canEdit && id !== record.teamId && getAccess(id, teams).canEdit,
  );

  function selectTeam() {
    if (candidates.length === 0) {
      onClose();
      navigate('Teams');
    } else if (candidates.length === 1) {
      setTargetTeam(candidates[0]);
    } else {
      showMenu(
        'Which team?',
        candidates.map(team => ({
          label: team.name,
          onPress: () => setTargetTeam(team),
        })),
      );
    }
  }

  return (
    <>
      {currentTeam ? (
        <Row
          icon={Users}
          title={`Shared with ${currentTeam.name}`}
          detail={candidates.length > 0 && 'Copy it to another team'}
          onPress={candidates.length > 0 ? selectTeam : undefined}
        />
      ) : (
        <Row
          icon={Users}
          title="Share with a team"
          detail={
            candidates.length > 0
              ? 'Everyone works from the same spec'
              : 'First create a team, or join one as an editor'
          }
          onPress={selectTeam}
        />
      )}
      {targetTeam && (
        <TeamShareSheet
          team={targetTeam}
          recordIds={[record.id]}
          onDone={sharedIds => {
            setTargetTeam(undefined);
            if (sharedIds) {
              showToast({ message: `Shared with ${targetTeam.name}` });
            }
          }}
        />
      )}
    </>
  );
}
