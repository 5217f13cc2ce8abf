import { useRef } from 'react';
import { useFormState } from 'react-hook-form';
import { useLeaveGuard } from './useLeaveGuard';

export interface SaveHandlers<Result> {
  /** Calls `onSuccess` only if the form was saved. */
  submitForm(onSuccess: (result: Result) => void): void;
  onSaved(result: Result): void;
}

/** Returns an editor's save action. While the enclosing form is dirty, leaving the screen asks first. */
export function useSaveAndLeave<Result>({
  submitForm,
  onSaved,
}: SaveHandlers<Result>) {
  const allowLeaving = useLeaveGuard(useFormState().isDirty);
  // A double tap must not go back two screens.
  const hasLeft = useRef(false);

  function leaveScreen(result: Result) {
    if (!hasLeft.current) {
      hasLeft.current = true;
      allowLeaving();
      onSaved(result);
    }
  }

  return () => {
    if (!hasLeft.current) {
      submitForm(leaveScreen);
    }
  };
}
