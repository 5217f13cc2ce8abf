import { useNavigation } from '@react-navigation/native';
import Users from 'lucide-react-native/icons/users';
import { RowCard } from '../../components/Card';
import { Notice } from '../../components/Notice';
import { Row } from '../../components/Row';
import { useTeams } from '../../hooks/useAccess';

/** Links to each team whose ownership makes the server refuse to delete the account. */
export function OwnedTeams() {
  const { navigate } = useNavigation();
  const ownedTeams = useTeams().filter(team => team.role === 'owner');
  if (ownedTeams.length === 0) {
    return null;
  }
  return (
    <>
      <Notice
        accent="amber"
        message="A team needs an owner, so first hand yours over to another member, or dissolve it."
      />
      <RowCard>
        {ownedTeams.map(({ id, name }) => (
          <Row
            key={id}
            icon={Users}
            title={name}
            detail="Hand over or dissolve"
            onPress={() => navigate('Team', { teamId: id })}
          />
        ))}
      </RowCard>
    </>
  );
}
