import { useRef } from 'react';
import { useFormState } from 'react-hook-form';
import { useLeaveGuard } from '../hooks/useLeaveGuard';
import { Button } from './Button';

interface Props {
  /** Calls back only if the work was saved. */
  save(whenSaved: () => void): void;
  onSaved(): void;
}

/** An editor's Save. While the form around it has changes, leaving the screen asks first. */
export function SaveButton({ save, onSaved }: Props) {
  const allowLeaving = useLeaveGuard(useFormState().isDirty);
  // A double tap must not go back two screens.
  const left = useRef(false);

  function leave() {
    if (!left.current) {
      left.current = true;
      allowLeaving();
      onSaved();
    }
  }

  return (
    <Button compact label="Save" onPress={() => left.current || save(leave)} />
  );
}
