import { Text } from './Text';

const MAX_TITLE_LENGTH = 28;
const MAX_FIGURE_LENGTH = 48;

function getVariant({ length }: string) {
  if (length <= MAX_TITLE_LENGTH) {
    return 'title';
  }
  return length <= MAX_FIGURE_LENGTH ? 'figure' : 'heading';
}

/** A record's full name as its screen's heading. A longer name gets a smaller size. */
export function RecordTitle({ name }: { name: string }) {
  return (
    <Text variant={getVariant(name)} role="heading">
      {name}
    </Text>
  );
}
