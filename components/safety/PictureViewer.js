import { Image } from 'expo-image';
import { Modal, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { color } from '../../lib/theme/tokens';
import { Header } from '../ui/Header';

export function PictureViewer({ url, name, onClose }) {
  const { top, bottom } = useSafeAreaInsets();
  return (
    <Modal statusBarTranslucent navigationBarTranslucent aria-label={name} onRequestClose={onClose}>
      <View style={[styles.page, { paddingTop: top, paddingBottom: bottom }]}>
        <Header title={name} leave="close" onLeave={onClose} />
        <Image source={url} cachePolicy="memory" contentFit="contain" accessibilityLabel={name} style={styles.page} />
      </View>
    </Modal>
  );
}

const styles = StyleSheet.create({ page: { flex: 1, backgroundColor: color.page } });
