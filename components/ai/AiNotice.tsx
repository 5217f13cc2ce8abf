import { useNavigation } from '@react-navigation/native';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import { useAiAvailability } from '../../hooks/useAiAvailability';
import { useCredits } from '../../hooks/useCredits';
import { failedWith, PAYMENT_REQUIRED } from '../../services/api';
import {
  AI_COSTS,
  type AiAction,
  MODEL_NOT_CONFIGURED_MESSAGE,
  NOT_ENOUGH_CREDITS_MESSAGE,
} from '../../shared/api/credits';
import { messageOf } from '../../shared/api/failure';
import { Notice } from '../Notice';
import { useCreditAdvice } from './useCreditAdvice';

const FEATURE_NAMES: Record<AiAction, string> = {
  chat: 'Assistant',
  scan: 'Scan',
  research: 'Research',
};

interface Props {
  action: AiAction;
  /** The `error` of `useAiRequest`. */
  error?: unknown;
  onRetry?(): void;
}

/** Shows why `action` can't run or why it failed, and renders nothing otherwise. */
export function AiNotice({ action, error, onRetry }: Props) {
  const { navigate } = useNavigation();
  const availability = useAiAvailability();
  const { data: credits } = useCredits();
  const advice = useCreditAdvice();
  const featureName = FEATURE_NAMES[action];

  if (availability === 'offline') {
    return <Notice icon={CloudOff} message={`${featureName} needs internet`} />;
  }
  if (availability === 'signedOut') {
    return (
      <Notice
        message={`Sign in to use ${featureName}.`}
        action={{ label: 'Sign in', onPress: () => navigate('SignIn') }}
      />
    );
  }
  if (availability === 'notConfigured') {
    return <Notice accent="amber" message={MODEL_NOT_CONFIGURED_MESSAGE} />;
  }

  const wasBlocked = failedWith(error, PAYMENT_REQUIRED);
  if (error && !wasBlocked) {
    return (
      <Notice
        accent="cherry"
        message={messageOf(error)}
        action={onRetry && { label: 'Try again', onPress: onRetry }}
      />
    );
  }
  if (wasBlocked || (credits && credits.balance < AI_COSTS[action])) {
    return (
      <Notice
        accent={wasBlocked ? 'cherry' : 'amber'}
        message={`${NOT_ENOUGH_CREDITS_MESSAGE}. ${advice.message}`}
        action={advice.action}
      />
    );
  }
  return null;
}
