import CloudDownload from 'lucide-react-native/icons/cloud-download';
import type { PropsWithChildren } from 'react';
import { useAwaitingLibrary } from '../../hooks/useSync';
import { BlankSlate } from '../BlankSlate';

/** Holds back an empty state until it is known to be true. */
export function OnceFetched({ children }: PropsWithChildren) {
  return useAwaitingLibrary() ? (
    <BlankSlate
      icon={CloudDownload}
      title="Your library is on its way"
      message="It appears here as soon as this phone has synced."
    />
  ) : (
    children
  );
}
