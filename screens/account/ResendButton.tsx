import { useMutation } from '@tanstack/react-query';
import { Button } from '../../components/Button';
import { showFailure, showToast } from '../../stores/overlayStore';

export function ResendButton({ send }: { send(): Promise<unknown> }) {
  const { mutate, isPending } = useMutation({
    mutationFn: send,
    onSuccess: () => showToast({ message: 'A new code is on its way' }),
    onError: showFailure,
  });
  return (
    <Button
      look="secondary"
      label="Send a new code"
      busy={isPending}
      onPress={mutate}
    />
  );
}
