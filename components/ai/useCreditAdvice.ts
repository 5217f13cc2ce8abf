import { useNavigation } from '@react-navigation/native';
import { useCredits } from '../../hooks/useCredits';
import { useFormat } from '../../hooks/useFormat';

/** How to get more credits, as the `message` and `action` of a `Notice`. */
export function useCreditAdvice() {
  const { navigate } = useNavigation();
  const format = useFormat();
  const welcomeCredits = useCredits().data?.pendingWelcomeCredits ?? 0;
  if (welcomeCredits === 0) {
    return { message: 'Ask whoever runs your Pourbook server for more.' };
  }
  return {
    message: `Confirm your email to get ${format.count(welcomeCredits, 'credit')}.`,
    action: { label: 'Confirm email', onPress: () => navigate('ConfirmEmail') },
  };
}
