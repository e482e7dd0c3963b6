import { Text } from '@/components/common/Text';

/** The error of a group of fields, such as a document's lines. Renders nothing without `message`. */
export function GroupError({ message }: { message: string | undefined }) {
  if (!message) return null;
  return (
    <Text variant="caption" color="danger" role="alert">
      {message}
    </Text>
  );
}
