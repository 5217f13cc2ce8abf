import { useNavigation } from '@react-navigation/native';
import BookOpen from 'lucide-react-native/icons/book-open';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import Camera from 'lucide-react-native/icons/camera';
import ClipboardPaste from 'lucide-react-native/icons/clipboard-paste';
import FlaskConical from 'lucide-react-native/icons/flask-conical';
import Martini from 'lucide-react-native/icons/martini';
import Plus from 'lucide-react-native/icons/plus';
import ScanQrCode from 'lucide-react-native/icons/scan-qr-code';
import Settings from 'lucide-react-native/icons/settings';
import Sparkles from 'lucide-react-native/icons/sparkles';
import { memo } from 'react';
import { View } from 'react-native';
import { IconButton } from '../../components/IconButton';
import { Text } from '../../components/Text';
import { useNewList } from '../../hooks/useNewList';
import { showMenu } from '../../stores/overlayStore';
import { KIND_ICONS } from '../lists/kindIcons';
import { NewListSheet } from '../lists/NewListSheet';

export const LibraryHeader = memo(({ title }: { title: string }) => {
  const { navigate } = useNavigation();
  const [listForm, startList] = useNewList();
  const showAddMenu = () =>
    showMenu('Add', [
      {
        label: 'New recipe',
        icon: Martini,
        onPress: () => navigate('RecipeEditor'),
      },
      { label: 'Scan a recipe', icon: Camera, onPress: () => navigate('Scan') },
      {
        label: 'Paste a recipe',
        icon: ClipboardPaste,
        onPress: () => navigate('PasteRecipe'),
      },
      {
        label: 'Ask assistant',
        icon: Sparkles,
        onPress: () => navigate('Assistant'),
      },
      {
        label: 'Find a published spec',
        icon: BookOpen,
        onPress: () => navigate('Variations'),
      },
      {
        label: 'New prep',
        icon: FlaskConical,
        onPress: () => navigate('PrepEditor'),
      },
      {
        label: 'New menu',
        icon: KIND_ICONS.menu,
        onPress: () => startList('menu'),
      },
      {
        label: 'New list',
        icon: KIND_ICONS.list,
        onPress: () => startList('list'),
      },
      {
        label: 'New event',
        icon: CalendarDays,
        onPress: () => navigate('EventEditor'),
      },
      {
        label: 'Scan a QR code',
        icon: ScanQrCode,
        onPress: () => navigate('ScanCode'),
      },
    ]);

  return (
    <View className="flex-row items-center gap-2.5 px-4 py-2">
      <Text variant="title" role="heading" className="flex-1">
        {title}
      </Text>
      <IconButton
        icon={Settings}
        label="Settings"
        onPress={() => navigate('Settings')}
      />
      <IconButton
        icon={Plus}
        label="Add"
        look="primary"
        onPress={showAddMenu}
      />
      <NewListSheet {...listForm} />
    </View>
  );
});
