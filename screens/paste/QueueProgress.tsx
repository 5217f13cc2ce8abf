import ListOrdered from 'lucide-react-native/icons/list-ordered';
import { useFormState } from 'react-hook-form';
import { Notice } from '../../components/Notice';
import { askToDiscard } from '../../hooks/useLeaveGuard';

interface Props {
  label: string;
  onSkip?(): void;
}

/** Skip asks first if the enclosing form has changes. */
export function QueueProgress({ label, onSkip }: Props) {
  const { isDirty } = useFormState();

  async function skipRecipe() {
    if (!isDirty || (await askToDiscard())) {
      onSkip?.();
    }
  }

  return (
    <Notice
      accent="mint"
      icon={ListOrdered}
      message={label}
      action={onSkip && { label: 'Skip', onPress: skipRecipe }}
    />
  );
}
