import type { LucideIcon } from 'lucide-react-native';
import BookOpen from 'lucide-react-native/icons/book-open';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import FileDown from 'lucide-react-native/icons/file-down';
import FlaskConical from 'lucide-react-native/icons/flask-conical';
import ListPlus from 'lucide-react-native/icons/list-plus';
import Martini from 'lucide-react-native/icons/martini';
import Pencil from 'lucide-react-native/icons/pencil';
import Tag from 'lucide-react-native/icons/tag';
import type { ProposalAction } from '../../../shared/assistant/proposals';

const EXPORT_TITLES = {
  specSheet: 'Export a spec sheet',
  recipeBook: 'Export a recipe book',
  prepSheet: 'Export a prep sheet',
};

export function getProposalHeading(action: ProposalAction): {
  title: string;
  icon: LucideIcon;
} {
  switch (action.kind) {
    case 'recipe':
      return { title: 'Add a recipe', icon: Martini };
    case 'menu':
      return { title: 'Create a menu', icon: BookOpen };
    case 'recipeChange':
      return { title: 'Change a recipe', icon: Pencil };
    case 'list':
      return { title: `Create a ${action.listKind ?? 'list'}`, icon: ListPlus };
    case 'listAddition':
      return { title: 'Add to a list', icon: ListPlus };
    case 'menuPrices':
      return {
        title:
          action.prices.length === 1
            ? 'Change a menu price'
            : 'Change menu prices',
        icon: Tag,
      };
    case 'prep':
      return { title: 'Add a prep', icon: FlaskConical };
    case 'event':
      return { title: 'Plan an event', icon: CalendarDays };
    case 'export':
      return { title: EXPORT_TITLES[action.document], icon: FileDown };
  }
}
