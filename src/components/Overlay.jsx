import { Modal, Pressable, ScrollView, StyleSheet, View } from 'react-native';
import { themedStyles } from '../theme/themedStyles';

/** Dims the screen behind a dialog or sheet. A tap outside, or Back, closes it. */
export function Overlay({ label, onClose, placement, style, children }) {
  const styles = useStyles();
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={label}
      onRequestClose={onClose}
    >
      <ScrollView
        bounces={false}
        keyboardShouldPersistTaps="handled"
        style={styles.scrim}
        contentContainerStyle={[styles.stage, placement]}
      >
        <Pressable
          accessible={false}
          tabIndex={-1}
          style={StyleSheet.absoluteFill}
          onPress={onClose}
        />
        <View style={style}>{children}</View>
      </ScrollView>
    </Modal>
  );
}

const useStyles = themedStyles(palette => ({
  scrim: { flex: 1, backgroundColor: palette.scrim },
  stage: { flexGrow: 1, alignItems: 'center' },
}));
