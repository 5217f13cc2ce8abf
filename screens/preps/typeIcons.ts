import Citrus from 'lucide-react-native/icons/citrus';
import Droplets from 'lucide-react-native/icons/droplets';
import FlaskConical from 'lucide-react-native/icons/flask-conical';
import Leaf from 'lucide-react-native/icons/leaf';

export const TYPE_ICONS = {
  syrup: Droplets,
  cordial: Citrus,
  infusion: Leaf,
  other: FlaskConical,
};
