import { View } from 'react-native';
import { Row } from '../../components/Row';
import { Text } from '../../components/Text';
import { useAccount } from '../../hooks/useAccount';
import type { Member } from '../../shared/api/teams';
import { dotted } from '../../shared/documents/wording';
import { ROLE_LABELS } from './roleLabels';

interface Props {
  member: Member;
  onPress?(): void;
}

export function MemberRow({ member, onPress }: Props) {
  const isCurrentUser = useAccount().profile?.id === member.userId;
  const [initial = ''] = member.displayName;
  return (
    <Row
      title={member.displayName}
      detail={dotted(ROLE_LABELS[member.role].name, isCurrentUser && 'You')}
      leading={
        <View
          aria-hidden
          className="h-11 w-11 items-center justify-center rounded-full bg-well"
        >
          <Text variant="heading" tone="bitters" maxFontSizeMultiplier={1.3}>
            {initial.toUpperCase()}
          </Text>
        </View>
      }
      onPress={onPress}
    />
  );
}
