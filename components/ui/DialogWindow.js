import { useEffect } from 'react';
import { Keyboard, Modal, Platform, StyleSheet, View } from 'react-native';
import { useAnnouncement } from './useAnnouncement';

function Overlay({ title, onClose, children }) {
  useAnnouncement(title);
  useEffect(() => Keyboard.dismiss(), []);
  return (
    <View accessibilityViewIsModal style={StyleSheet.absoluteFill} onAccessibilityEscape={onClose}>
      {children}
    </View>
  );
}

const SystemWindow = ({ title, onClose, children }) => (
  <Modal transparent statusBarTranslucent navigationBarTranslucent aria-label={title} onRequestClose={onClose}>
    {children}
  </Modal>
);

/** A question can come at any moment, and iOS drops a Modal that opens while another is opening or closing. */
export const DialogWindow = Platform.OS === 'ios' ? Overlay : SystemWindow;
