import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { StyleSheet } from 'react-native';
import { size, space } from '../../lib/theme/tokens';
import { Icon } from './Icon';
import { IconRow } from './IconRow';
import { Touchable } from './Touchable';

/** An IconRow that leads somewhere, for a RowGroup. `arrow` replaces its chevron; null removes it. */
export function LinkRow({ icon, tone, leading, title, titleTone, detail, arrow = ChevronRight, children, ...props }) {
  return (
    <Touchable {...props}>
      <IconRow {...{ icon, tone, leading, title, titleTone, detail }} style={groupedRow}>
        {children}
        {arrow && <Icon icon={arrow} size={18} tone="secondary" />}
      </IconRow>
    </Touchable>
  );
}

export const { groupedRow } = StyleSheet.create({
  groupedRow: { minHeight: size.row, paddingHorizontal: space.m, paddingVertical: space.s },
});
