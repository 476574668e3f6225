import { useFormat } from '../../lib/format/useFormat';
import { Text } from '../ui/Text';

export function Price({ cents, ...props }) {
  return (
    <Text variant="figure" tone={cents === 0 ? 'good' : 'lantern'} {...props}>
      {useFormat().price(cents)}
    </Text>
  );
}
