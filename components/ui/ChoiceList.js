import Circle from 'lucide-react-native/icons/circle';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import { View } from 'react-native';
import { Icon } from './Icon';
import { LinkRow } from './LinkRow';
import { RowGroup } from './RowGroup';

/** One choice among `options`, each `{ value, label, detail?, icon?, leading? }`. */
export function ChoiceList({ label, options, value, onChange }) {
  return (
    <View role="radiogroup" aria-label={label}>
      <RowGroup>
        {options.map(({ value: choice, label: title, ...row }) => (
          <LinkRow
            key={String(choice)}
            role="radio"
            aria-checked={choice === value}
            title={title}
            arrow={null}
            onPress={() => onChange(choice)}
            {...row}
          >
            <Icon
              icon={choice === value ? CircleCheck : Circle}
              size={22}
              tone={choice === value ? 'link' : 'outline'}
            />
          </LinkRow>
        ))}
      </RowGroup>
    </View>
  );
}
