import type { LucideIcon } from 'lucide-react-native';
import BottleWine from 'lucide-react-native/icons/bottle-wine';
import Cherry from 'lucide-react-native/icons/cherry';
import Citrus from 'lucide-react-native/icons/citrus';
import CupSoda from 'lucide-react-native/icons/cup-soda';
import Droplet from 'lucide-react-native/icons/droplet';
import ShoppingBasket from 'lucide-react-native/icons/shopping-basket';
import Wine from 'lucide-react-native/icons/wine';
import { View } from 'react-native';
import { Icon } from '../../components/Icon';
import type { Category } from '../../shared/records/enums';

const ICONS: Record<Category, LucideIcon> = {
  spirit: BottleWine,
  liqueur: Cherry,
  wine: Wine,
  mixer: CupSoda,
  juice: Citrus,
  syrup: Droplet,
  other: ShoppingBasket,
};

export function CategoryTile({
  category,
  large,
}: {
  category: Category;
  large?: boolean;
}) {
  return (
    <View
      className={`items-center justify-center bg-well ${large ? 'h-20 w-20 rounded-card' : 'h-11 w-11 rounded-field'}`}
    >
      <Icon of={ICONS[category]} tone="bitters" size={large ? 36 : 22} />
    </View>
  );
}
