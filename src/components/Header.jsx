import { View, useWindowDimensions } from 'react-native';
import { TEXT } from '../constants/text';
import { GUTTER, HEADER_HEIGHT } from '../theme/metrics';
import { useTextScale } from '../theme/textScale';
import { themedStyles } from '../theme/themedStyles';
import { AppText, Glyph } from './AppText';
import { Touchable } from './Touchable';

// Screen widths at the standard text size. Between two buttons a title shrinks
// below the first, and gives up its place below the second.
const ROOM_FOR_FULL_TITLE = 350;
const ROOM_FOR_ANY_TITLE = 290;

export function Header({ title, left, right }) {
  const styles = useStyles();
  const scaledWidth = useWindowDimensions().width / useTextScale();
  const room = right ? scaledWidth : Infinity;
  return (
    <View style={styles.row}>
      {left}
      <View style={styles.middle}>
        {room >= ROOM_FOR_ANY_TITLE && (
          <AppText
            role="heading"
            variant={room < ROOM_FOR_FULL_TITLE ? 'strong' : 'title'}
            numberOfLines={1}
          >
            {title}
          </AppText>
        )}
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
