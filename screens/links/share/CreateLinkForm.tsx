import { addDays } from 'date-fns/addDays';
import Link from 'lucide-react-native/icons/link';
import { useState } from 'react';
import { View } from 'react-native';
import { Button } from '../../../components/Button';
import { Notice } from '../../../components/Notice';
import { Segments } from '../../../components/Segments';
import { Text } from '../../../components/Text';
import { useOnline } from '../../../hooks/useOnline';
import { useCreateShareLink } from '../../../hooks/useShareLinks';
import { messageOf } from '../../../shared/api/failure';
import type { DrinkList, Recipe } from '../../../shared/records/types';
import { TeamSpecsNotice } from './TeamSpecsNotice';

const EXPIRY_LABELS = {
  never: 'Never',
  day: '1 day',
  week: '7 days',
  month: '30 days',
};
type Expiry = keyof typeof EXPIRY_LABELS;
const EXPIRY_DAYS: Record<Expiry, number | null> = {
  never: null,
  day: 1,
  week: 7,
  month: 30,
};

interface Props {
  record: Recipe | DrinkList;
  onCreated(): void;
}

export function CreateLinkForm({ record, onCreated }: Props) {
  const isOnline = useOnline();
  const [expiry, setExpiry] = useState<Expiry>('never');
  const { mutate, isPending, error } = useCreateShareLink();

  function createLink() {
    const days = EXPIRY_DAYS[expiry];
    mutate(
      {
        targetType: record.entity,
        targetId: record.id,
        expiresAt:
          days === null ? null : addDays(new Date(), days).toISOString(),
      },
      { onSuccess: onCreated },
    );
  }

  return (
    <>
      <Text>
        {`Anyone with the link can read and import the latest ${record.entity === 'list' ? 'specs and their' : 'spec and its'} preps. It never shows prices or costs.`}
      </Text>
      <TeamSpecsNotice record={record} />
      <View className="gap-1">
        <Text variant="caption">Expires</Text>
        <Segments<Expiry>
          label="Expires"
          options={EXPIRY_LABELS}
          value={expiry}
          onChange={setExpiry}
        />
      </View>
      {error && <Notice accent="cherry" message={messageOf(error)} />}
      <Button
        label="Create link"
        icon={Link}
        busy={isPending}
        disabled={!isOnline}
        onPress={createLink}
      />
    </>
  );
}
