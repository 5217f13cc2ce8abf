import { useNavigation } from '@react-navigation/native';
import Download from 'lucide-react-native/icons/download';
import { Button } from '../../../components/Button';
import { Text } from '../../../components/Text';
import { useAccount } from '../../../hooks/useAccount';
import { useLibrary, useRecord } from '../../../hooks/useLibrary';
import { useOpenRecord } from '../../../hooks/useOpenRecord';
import { useSignInForLink } from '../../../hooks/useSignInForLink';
import { useAwaitingLibrary } from '../../../hooks/useSync';
import type { RootRoutes } from '../../../navigation/types';
import type { SharedContent } from '../../../shared/api/shares';
import { findOriginal } from '../../../shared/links/findOriginal';
import {
  getFollowedUrl,
  isUneditedCopy,
} from '../../../shared/links/following';
import { useImportShare } from './useImportShare';

interface Props {
  link: RootRoutes['SharedLink'];
  content: SharedContent;
}

function Caption({ children }: { children: string }) {
  return (
    <Text variant="caption" className="text-center">
      {children}
    </Text>
  );
}

export function ImportAction({ link, content }: Props) {
  const { navigate } = useNavigation();
  const { signedIn } = useAccount();
  const signIn = useSignInForLink({ kind: 'share', ...link });
  const openRecord = useOpenRecord();
  const awaitingLibrary = useAwaitingLibrary();
  const { copyId, importShare } = useImportShare(link, content);
  const copy = useRecord(content.targetType, copyId);
  const original = findOriginal(content, useLibrary());

  if (original) {
    return (
      <>
        <Caption>
          {`This link shares ${original.teamId ? 'your team’s' : 'your own'} ${content.targetType}.`}
        </Caption>
        <Button
          label="Open the original"
          onPress={() => openRecord(original)}
        />
      </>
    );
  }
  if (copy) {
    const previousLinkEnded = isUneditedCopy(copy) && !getFollowedUrl(copy);
    return (
      <>
        <Caption>This is already in your library.</Caption>
        <Button label="Open your copy" onPress={() => openRecord(copy)} />
        {previousLinkEnded && (
          <Button
            label="Get updates from this link"
            look="secondary"
            onPress={() => importShare() && openRecord(copy)}
          />
        )}
      </>
    );
  }
  if (!signedIn) {
    return <Button label="Sign in to import" onPress={signIn} />;
  }
  return (
    <>
      {awaitingLibrary && <Caption>Waiting for your library to sync.</Caption>}
      <Button
        label={`Import ${content.targetType}`}
        icon={Download}
        disabled={awaitingLibrary}
        onPress={() => navigate('ImportLink', link)}
      />
    </>
  );
}
