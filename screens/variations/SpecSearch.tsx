import { useEffect, useState } from 'react';
import { View } from 'react-native';
import { SearchField } from '../../components/SearchField';
import { VARIATION_LIMITS } from '../../shared/api/variations';
import { SpecResults } from './SpecResults';

const DEBOUNCE_MS = 250;

export function SpecSearch() {
  const [text, setText] = useState('');
  const [search, setSearch] = useState('');
  useEffect(() => {
    const timer = setTimeout(() => setSearch(text.trim()), DEBOUNCE_MS);
    return () => clearTimeout(timer);
  }, [text]);

  return (
    <>
      <View className="px-4 pb-3">
        <SearchField
          label="Search by name or ingredient"
          value={text}
          onChangeText={setText}
        />
      </View>
      <SpecResults
        query={{ search, limit: VARIATION_LIMITS.maxResultCount }}
        emptyMessage="Try a drink’s name, a family such as “sour”, or one ingredient."
      />
    </>
  );
}
