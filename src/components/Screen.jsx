import { KeyboardAvoidingView, ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { GUTTER } from '../theme/metrics';
import { themedStyles } from '../theme/themedStyles';

/**
 * A page that stays clear of the status bar and the keyboard. Android's
 * edge-to-edge mode does not resize the window, so it needs the padding too.
 */
export function Screen({ header, children }) {
  const styles = useStyles();
  const { top, left, right } = useSafeAreaInsets();
  return (
    <KeyboardAvoidingView behavior="padding" style={styles.page}>
      <View
        style={[
          styles.fill,
          { marginTop: top, marginLeft: left, marginRight: right },
        ]}
      >
        {header}
        {children}
      </View>
    </KeyboardAvoidingView>
  );
}

/** The scrolling part of a screen. Its end is clear of the home bar. */
export function ScreenBody(props) {
  const styles = useStyles();
  const { bottom } = useSafeAreaInsets();
  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      style={styles.fill}
      contentContainerStyle={[styles.body, { paddingBottom: bottom + GUTTER }]}
      {...props}
    />
  );
}

const useStyles = themedStyles(palette => ({
  page: { flex: 1, backgroundColor: palette.page },
  fill: { flex: 1 },
  body: { gap: 12, paddingHorizontal: GUTTER },
}));
