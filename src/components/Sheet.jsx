import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { TEXT } from '../constants/text';
import { GUTTER, MAX_WIDTH } from '../theme/metrics';
import { themedStyles } from '../theme/themedStyles';
import { AppText } from './AppText';
import { Button } from './Button';
import { Overlay } from './Overlay';

/** Choices at the bottom of the screen, shown for as long as it is rendered. */
export function Sheet({ title, onClose, children }) {
  const styles = useStyles();
  const { bottom } = useSafeAreaInsets();
  return (
    <Overlay
      label={title}
      placement={styles.bottom}
      style={[styles.sheet, { paddingBottom: bottom + GUTTER }]}
      onClose={onClose}
    >
      <View style={styles.handle} />
      <AppText variant="title" style={styles.title}>
        {title}
      </AppText>
      {children}
      <Button kind="plain" label={TEXT.cancel} onPress={onClose} />
    </Overlay>
  );
}

const useStyles = themedStyles(palette => ({
  bottom: { justifyContent: 'flex-end' },
  sheet: {
    width: '100%',
    maxWidth: MAX_WIDTH,
    gap: 10,
    paddingTop: 10,
    paddingHorizontal: GUTTER,
    borderTopLeftRadius: 24,
    borderTopRightRadius: 24,
    backgroundColor: palette.card,
  },
  handle: {
    alignSelf: 'center',
    width: 46,
    height: 5,
    borderRadius: 3,
    backgroundColor: palette.outline,
  },
  title: { marginVertical: 6, textAlign: 'center' },
}));
