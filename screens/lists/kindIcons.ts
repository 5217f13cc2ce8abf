import BookOpen from 'lucide-react-native/icons/book-open';
import List from 'lucide-react-native/icons/list';

export const KIND_ICONS = { list: List, menu: BookOpen };
