import { ScrollView, StyleSheet } from 'react-native';
import { space } from '../../lib/theme/tokens';

/** One line of chips, which slides when they do not fit. */
export const ChipStrip = ({ children }) => (
  <ScrollView
    horizontal
    showsHorizontalScrollIndicator={false}
    keyboardShouldPersistTaps="handled"
    contentContainerStyle={styles.chips}
  >
    {children}
  </ScrollView>
);

const styles = StyleSheet.create({ chips: { gap: space.s, paddingVertical: space.xs, alignItems: 'center' } });
