import Coins from 'lucide-react-native/icons/coins';
import { BlankSlate } from '../../components/BlankSlate';
import { Button } from '../../components/Button';
import { OfflineBanner } from '../../components/OfflineBanner';
import { QueryFallback } from '../../components/QueryFallback';
import { Screen } from '../../components/Screen';
import { useAccount } from '../../hooks/useAccount';
import { useCredits } from '../../hooks/useCredits';
import { useOnline } from '../../hooks/useOnline';
import type { RouteProps } from '../../navigation/types';
import { CreditDetails } from './CreditDetails';

export function CreditsScreen({ navigation }: RouteProps<'Credits'>) {
  const { signedIn } = useAccount();
  const isOnline = useOnline();
  const query = useCredits();

  if (!signedIn) {
    return (
      <Screen title="AI credits">
        <BlankSlate
          icon={Coins}
          title="Sign in to see your credits"
          message="Credits pay for the assistant, recipe scans and product research."
        >
          <Button
            label="Sign in"
            onPress={() => navigation.navigate('SignIn')}
          />
        </BlankSlate>
      </Screen>
    );
  }
  return (
    <Screen title="AI credits">
      <OfflineBanner message="Offline. Connect to see your latest balance." />
      {query.data && <CreditDetails credits={query.data} />}
      {!query.data && isOnline && (
        <QueryFallback query={query} subject="your credits" />
      )}
    </Screen>
  );
}
