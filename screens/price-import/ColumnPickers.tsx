import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { Pressable, View } from 'react-native';
import { Icon } from '../../components/Icon';
import { Text } from '../../components/Text';
import { truncateText } from '../../shared/bar/text';
import { dotted } from '../../shared/documents/wording';
import {
  COLUMN_FIELDS,
  type ColumnField,
  type ColumnIndexes,
  type TableColumn,
} from '../../shared/parsing/priceList/types';
import { showMenu } from '../../stores/overlayStore';

const FIELD_LABELS: Record<ColumnField, string> = {
  name: 'Name',
  size: 'Size',
  price: 'Price',
  abv: 'Strength',
  packCount: 'Bottles per case',
  category: 'Category',
  barcode: 'Barcode',
  unit: 'Unit of size',
  brand: 'Brand',
  currency: 'Currency',
};
const NO_COLUMN = 'None';
const SAMPLE_COUNT = 3;
const SAMPLE_LENGTH = 24;

interface Props {
  columns: TableColumn[];
  indexes: ColumnIndexes;
  onChange(indexes: Partial<ColumnIndexes>): void;
}

const formatSamples = ({ samples }: TableColumn) =>
  dotted(
    ...samples
      .slice(0, SAMPLE_COUNT)
      .map(String)
      .map(text => truncateText(text, SAMPLE_LENGTH)),
  );

export function ColumnPickers({ columns, indexes, onChange }: Props) {
  const showColumnMenu = (field: ColumnField) =>
    showMenu(`${FIELD_LABELS[field]} column`, [
      field !== 'name' && {
        label: NO_COLUMN,
        selected: indexes[field] === null,
        onPress: () => onChange({ [field]: null }),
      },
      ...columns.map(column => ({
        label: column.label,
        detail: formatSamples(column),
        selected: indexes[field] === column.index,
        onPress: () => onChange({ [field]: column.index }),
      })),
    ]);

  return (
    <View className="flex-row flex-wrap gap-2">
      {COLUMN_FIELDS.map(field => {
        const column = columns.find(({ index }) => index === indexes[field]);
        const columnLabel = column?.label ?? NO_COLUMN;
        return (
          <Pressable
            key={field}
            role="button"
            aria-label={`${FIELD_LABELS[field]} column: ${columnLabel}`}
            onPress={() => showColumnMenu(field)}
            className="grow basis-2/5 flex-row items-center gap-1 rounded-field border border-rim bg-card px-3 py-2 active:opacity-60"
          >
            <View className="flex-1">
              <Text variant="caption">{FIELD_LABELS[field]}</Text>
              <Text
                variant={column ? 'label' : 'caption'}
                tone={column ? 'stout' : 'smoke'}
                numberOfLines={2}
              >
                {columnLabel}
              </Text>
            </View>
            <Icon of={ChevronDown} tone="smoke" size={18} />
          </Pressable>
        );
      })}
    </View>
  );
}
