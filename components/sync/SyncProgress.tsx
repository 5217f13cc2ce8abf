import { View } from 'react-native';
import { useFormat } from '../../hooks/useFormat';
import { useSyncStatus } from '../../hooks/useSync';
import { TINTS } from '../../theme/usePalette';
import { Text } from '../Text';

const LABELS = { up: 'Sending your library', down: 'Fetching your library' };

export function SyncProgress() {
  const format = useFormat();
  const progress = useSyncStatus(status => status.progress);
  if (!progress) {
    return null;
  }
  const { direction, done, total } = progress;
  return (
    <View
      accessible
      role="progressbar"
      aria-label={LABELS[direction]}
      aria-valuemin={0}
      aria-valuemax={total}
      aria-valuenow={done}
      className={`gap-2 rounded-field px-3.5 py-3 ${TINTS.tonic}`}
    >
      <Text variant="caption" tone="tonic" tabular>
        {`${LABELS[direction]}: ${format.number(done)} of ${format.number(total)}`}
      </Text>
      <View className="h-1.5 overflow-hidden rounded-full bg-card">
        <View
          className="h-full bg-tonic"
          style={{ width: `${(100 * done) / total}%` }}
        />
      </View>
    </View>
  );
}
