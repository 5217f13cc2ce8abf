import type { LucideIcon } from 'lucide-react-native';
import { formatNameList } from '../../components/formatNameList';
import { Row } from '../../components/Row';
import { Text } from '../../components/Text';
import { useFormat } from '../../hooks/useFormat';
import type { BarRecord } from '../../shared/records/types';
import { formatRecordCounts } from './formatRecordCounts';

const MAX_NAME_COUNT = 3;

/** Counts `records` by kind and names the first few. */
export function RecordSummary({ records }: { records: BarRecord[] }) {
  const format = useFormat();
  return (
    <>
      <Text>{formatRecordCounts(records, format)}</Text>
      <Text variant="caption" numberOfLines={4}>
        {formatNameList(records, MAX_NAME_COUNT, format)}
      </Text>
    </>
  );
}

interface Props {
  title: string;
  icon: LucideIcon;
  records: BarRecord[];
}

export function RecordGroup({ title, icon, records }: Props) {
  return (
    <Row
      icon={icon}
      title={title}
      detail={<RecordSummary records={records} />}
    />
  );
}
