import { Text } from '../Text';

export function ReviewReminder() {
  return (
    <Text variant="caption">AI can make mistakes. Review the result.</Text>
  );
}
