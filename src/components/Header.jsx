import { View } from 'react-native';
import { TEXT } from '../constants/text';
import { GUTTER, HEADER_HEIGHT } from '../theme/metrics';
import { themedStyles } from '../theme/themedStyles';
import { AppText, Glyph } from './AppText';
import { Touchable } from './Touchable';

export function Header({ title, left, right }) {
  const styles = useStyles();
  return (
    <View style={styles.row}>
      {left}
      <View style={styles.middle}>
        {title ? (
          <AppText role="heading" variant="title" numberOfLines={1}>
            {title}
          </AppText>
        ) : null}
      </View>
      {right}
    </View>
  );
}

export function BackDisc({ label = TEXT.back, onPress }) {
  const styles = useStyles();
  return (
    <Touchable aria-label={label} onPress={onPress}>
      <View style={styles.disc}>
        <Glyph size={28}>‹</Glyph>
      </View>
    </Touchable>
  );
}

const useStyles = themedStyles(palette => ({
  row: {
    minHeight: HEADER_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 8,
    paddingHorizontal: GUTTER,
    paddingVertical: 6,
  },
  middle: { flex: 1 },
  disc: {
    width: 40,
    height: 40,
    alignItems: 'center',
    justifyContent: 'center',
    paddingBottom: 3,
    borderRadius: 20,
    borderWidth: 1,
    borderColor: palette.hairline,
    backgroundColor: palette.card,
  },
}));
