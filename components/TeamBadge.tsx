import Users from 'lucide-react-native/icons/users';
import { View } from 'react-native';
import { useAccess } from '../hooks/useAccess';
import { Icon } from './Icon';
import { Text } from './Text';

/** Names a record's team. Renders nothing for a private record. */
export function TeamBadge({ teamId }: { teamId: string | null }) {
  const { team, canEdit } = useAccess(teamId);
  return (
    team && (
      <View className="max-w-full flex-row items-center gap-1 pt-0.5">
        <Icon of={Users} tone="tonic" size={13} />
        <Text variant="small" tone="tonic" numberOfLines={1} className="shrink">
          {team.name}
        </Text>
        {!canEdit && (
          <Text variant="small" tone="smoke" className="shrink-0">
            · View only
          </Text>
        )}
      </View>
    )
  );
}
