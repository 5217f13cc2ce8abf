import { StackActions, useNavigation } from '@react-navigation/native';
import type { UseQueryResult } from '@tanstack/react-query';
import Unlink from 'lucide-react-native/icons/unlink';
import { View } from 'react-native';
import { BlankSlate } from '../../../components/BlankSlate';
import { Button } from '../../../components/Button';
import { OfflineBanner } from '../../../components/OfflineBanner';
import { QueryFallback } from '../../../components/QueryFallback';
import { useOnline } from '../../../hooks/useOnline';
import { SHARE_UNAVAILABLE_MESSAGE } from '../../../shared/api/shares';

/** The unavailable, offline, loading or error state of `useSharedContent`. */
export function SharedContentFallback({ query }: { query: UseQueryResult }) {
  const { dispatch } = useNavigation();
  const isOnline = useOnline();

  if (query.data === null) {
    return (
      <BlankSlate
        icon={Unlink}
        title={SHARE_UNAVAILABLE_MESSAGE}
        message="The link has expired or been revoked. Ask whoever sent it for a new one."
      >
        <Button
          label="Go to your library"
          look="secondary"
          onPress={() => dispatch(StackActions.popToTop())}
        />
      </BlankSlate>
    );
  }
  return isOnline ? (
    <QueryFallback query={query} subject="this share" />
  ) : (
    <View className="px-4">
      <OfflineBanner message="Offline. This link opens once you are back online." />
    </View>
  );
}
