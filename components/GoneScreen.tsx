import SearchX from 'lucide-react-native/icons/search-x';
import { BlankSlate } from './BlankSlate';
import { Screen } from './Screen';

/** Shown in place of a screen whose record has left the library. */
export function GoneScreen({ what }: { what: string }) {
  return (
    <Screen>
      <BlankSlate
        icon={SearchX}
        title={`This ${what} is gone`}
        message="It was deleted, or is no longer shared with you. Go back to pick another."
      />
    </Screen>
  );
}
