import { View } from 'react-native';
import { ServerGate } from '../../../components/links/ServerGate';
import { Screen } from '../../../components/Screen';
import { useSharedContent } from '../../../hooks/useSharedContent';
import type { RootRoutes, RouteProps } from '../../../navigation/types';
import { ImportAction } from './ImportAction';
import { SharedContentFallback } from './SharedContentFallback';
import { SharedSpecList } from './SharedSpecList';

function SharedLinkContent({ link }: { link: RootRoutes['SharedLink'] }) {
  const query = useSharedContent(link.server, link.token);
  if (!query.data) {
    return <SharedContentFallback query={query} />;
  }
  return (
    <>
      <SharedSpecList content={query.data} />
      <View className="gap-2 px-4 pb-4 pt-2">
        <ImportAction link={link} content={query.data} />
      </View>
    </>
  );
}

export function SharedLinkScreen({ route }: RouteProps<'SharedLink'>) {
  return (
    <Screen title="Shared with you" scrolls={false}>
      <ServerGate server={route.params.server}>
        <SharedLinkContent link={route.params} />
      </ServerGate>
    </Screen>
  );
}
