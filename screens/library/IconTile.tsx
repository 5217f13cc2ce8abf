import type { LucideIcon } from 'lucide-react-native';
import { View } from 'react-native';
import { Icon } from '../../components/Icon';

/** Leads a row in the place where a drink has its glass. */
export function IconTile({ icon }: { icon: LucideIcon }) {
  return (
    <View className="h-[52px] w-[52px] items-center justify-center rounded-field bg-well">
      <Icon of={icon} tone="oak" size={22} />
    </View>
  );
}
