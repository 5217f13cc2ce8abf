import Check from 'lucide-react-native/icons/check';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import SearchX from 'lucide-react-native/icons/search-x';
import { useRef, useState } from 'react';
import { Pressable, View } from 'react-native';
import { useResultList } from '../hooks/useResultList';
import { currencyName, searchCurrencies } from '../shared/bar/currencies';
import { BlankSlate } from './BlankSlate';
import { Hairline } from './Card';
import { Icon } from './Icon';
import { Row } from './Row';
import { SearchField } from './SearchField';
import { Sheet } from './Sheet';
import { Text } from './Text';
import { VirtualList } from './VirtualList';

interface Props {
  label: string;
  value: string;
  onChange(currency: string): void;
}

function Currencies({ value, onChange }: Omit<Props, 'label'>) {
  const [query, setQuery] = useState('');
  const results = useResultList<string>(query);
  return (
    <>
      <SearchField
        label="Search currencies"
        value={query}
        onChangeText={setQuery}
      />
      <VirtualList
        {...results}
        data={searchCurrencies(query, value)}
        keyExtractor={currency => currency}
        ItemSeparatorComponent={Hairline}
        ListEmptyComponent={
          <BlankSlate
            icon={SearchX}
            title="No currency matches"
            message="Try its three-letter code, or its country."
          />
        }
        renderItem={({ item }) => (
          <Row
            role="radio"
            aria-checked={item === value}
            title={currencyName(item)}
            detail={item}
            trailing={
              item === value ? <Icon of={Check} tone="bitters" /> : null
            }
            onPress={() => onChange(item)}
          />
        )}
      />
    </>
  );
}

export function CurrencyField({ label, value, onChange }: Props) {
  const [open, setOpen] = useState(false);
  const picked = useRef(value);
  const show = () => {
    picked.current = value;
    setOpen(true);
  };
  // The choice waits for the sheet to go, since it may lead to a question.
  const report = () => picked.current !== value && onChange(picked.current);
  const shown = `${value} · ${currencyName(value)}`;
  return (
    <View className="gap-1">
      <Text variant="caption">{label}</Text>
      <Pressable
        role="button"
        aria-label={`${label}: ${shown}`}
        onPress={show}
        className="min-h-[46px] flex-row items-center gap-1.5 rounded-field border border-rim bg-card px-3 active:opacity-60"
      >
        <Text tone="stout" numberOfLines={1} className="flex-1">
          {shown}
        </Text>
        <Icon of={ChevronDown} tone="smoke" size={18} />
      </Pressable>
      <Sheet
        visible={open}
        title={label}
        scrolls={false}
        onClose={() => setOpen(false)}
        onHidden={report}
      >
        <Currencies
          value={value}
          onChange={currency => {
            setOpen(false);
            picked.current = currency;
          }}
        />
      </Sheet>
    </View>
  );
}
