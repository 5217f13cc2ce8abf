import { useState } from 'react';
import { View } from 'react-native';
import { Notice } from '../../components/Notice';
import { Row } from '../../components/Row';
import { Sheet } from '../../components/Sheet';
import { VirtualList } from '../../components/VirtualList';
import { useFormat } from '../../hooks/useFormat';
import type { Omission } from '../../shared/parsing/barAssistant/types';

const renderOmission = ({ item }: { item: Omission }) => (
  <Row title={item.name} detail={item.reason} />
);

interface Props {
  omissions: readonly Omission[];
}

export function OmissionsNotice({ omissions }: Props) {
  const format = useFormat();
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  if (omissions.length === 0) {
    return null;
  }
  return (
    <View>
      <Notice
        accent="amber"
        message={`${format.count(omissions.length, 'item')} will be left out.`}
        action={{ label: 'See why', onPress: () => setIsSheetVisible(true) }}
      />
      <Sheet
        title="Left out"
        visible={isSheetVisible}
        scrolls={false}
        onClose={() => setIsSheetVisible(false)}
      >
        <VirtualList data={omissions} renderItem={renderOmission} />
      </Sheet>
    </View>
  );
}
