import { useState } from 'react';
import { View } from 'react-native';
import { Button } from '../../../components/Button';
import { LinkCode } from '../../../components/links/LinkCode';
import { QueryFallback } from '../../../components/QueryFallback';
import { useAccount } from '../../../hooks/useAccount';
import { useOnline } from '../../../hooks/useOnline';
import {
  useRevokeShareLink,
  useShareLinks,
} from '../../../hooks/useShareLinks';
import type { ShareLink } from '../../../shared/api/shares';
import type { DrinkList, Recipe } from '../../../shared/records/types';
import { formatLinkExpiry } from '../formatLinkExpiry';
import { CreateLinkForm } from './CreateLinkForm';

function ActiveLink({
  link,
  onNewLink,
}: {
  link: ShareLink;
  onNewLink(): void;
}) {
  const isOnline = useOnline();
  const { revokeLink, isRevoking } = useRevokeShareLink(link);
  return (
    <View className="gap-1">
      <LinkCode
        url={link.url}
        title={link.targetName}
        caption={formatLinkExpiry(link)}
      />
      <View className="flex-row gap-2.5">
        <Button
          compact
          look="quiet"
          label="New link"
          className="flex-1"
          disabled={!isOnline}
          onPress={onNewLink}
        />
        <Button
          compact
          look="quiet"
          label="Revoke link"
          className="flex-1"
          busy={isRevoking}
          disabled={!isOnline}
          onPress={revokeLink}
        />
      </View>
    </View>
  );
}

/** Shows the user's newest link to `record`, or the form that creates one. */
export function LinkPanel({ record }: { record: Recipe | DrinkList }) {
  const { profile } = useAccount();
  const isOnline = useOnline();
  const query = useShareLinks();
  const [isCreating, setIsCreating] = useState(false);

  if (!query.data) {
    return isOnline ? (
      <QueryFallback query={query} subject="your links" />
    ) : null;
  }
  const link = query.data.find(
    ({ targetId, createdBy }) =>
      targetId === record.id && createdBy === profile?.id,
  );
  return link && !isCreating ? (
    <ActiveLink link={link} onNewLink={() => setIsCreating(true)} />
  ) : (
    <CreateLinkForm record={record} onCreated={() => setIsCreating(false)} />
  );
}
