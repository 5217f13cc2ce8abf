import { useNavigation } from '@react-navigation/native';
import BottleWine from 'lucide-react-native/icons/bottle-wine';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import Sparkles from 'lucide-react-native/icons/sparkles';
import Users from 'lucide-react-native/icons/users';
import { memo } from 'react';
import { Pressable, View } from 'react-native';
import { Icon } from '../../components/Icon';
import { Text } from '../../components/Text';
import { useTeams } from '../../hooks/useAccess';

/** Each is labelled with its route's name. */
const SHORTCUTS = [
  { route: 'Pantry', icon: BottleWine },
  { route: 'Events', icon: CalendarDays },
  { route: 'Assistant', icon: Sparkles },
  { route: 'Team', icon: Users },
] as const;

export const Shortcuts = memo(() => {
  const { navigate } = useNavigation();
  const [firstTeam, ...otherTeams] = useTeams();
  const openTeam = () =>
    firstTeam && otherTeams.length === 0
      ? navigate('Team', { teamId: firstTeam.id })
      : navigate('Teams');

  return (
    <View className="flex-row gap-2">
      {SHORTCUTS.map(({ route, icon }) => (
        <Pressable
          key={route}
          role="button"
          onPress={() => (route === 'Team' ? openTeam() : navigate(route))}
          className="min-h-12 flex-1 items-center justify-center gap-1 rounded-field bg-well py-2 active:opacity-60"
        >
          <Icon of={icon} tone="bitters" />
          <Text variant="label" tone="stout" maxFontSizeMultiplier={1.2}>
            {route}
          </Text>
        </Pressable>
      ))}
    </View>
  );
});
