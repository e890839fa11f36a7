import { Glyph } from '../../../components/AppText';
import { Touchable } from '../../../components/Touchable';
import { TEXT } from '../../../constants/text';
import { GUTTER } from '../../../theme/metrics';
import { themedStyles } from '../../../theme/themedStyles';

const SIZE = 58;

/** The room that a list must leave at its end. */
export const ADD_BUTTON_CLEARANCE = SIZE + GUTTER;

export function AddButton({ onPress }) {
  return (
    <Touchable
      aria-label={TEXT.list.add}
      style={useStyles().button}
      onPress={onPress}
    >
      <Glyph size={34} tone="onAdd">
        +
      </Glyph>
    </Touchable>
  );
}

const useStyles = themedStyles(palette => ({
  button: {
    position: 'absolute',
    right: GUTTER,
    bottom: GUTTER,
    width: SIZE,
    height: SIZE,
    alignItems: 'center',
    paddingBottom: 3,
    borderRadius: SIZE / 2,
    backgroundColor: palette.add,
    boxShadow: `0 4px 12px ${palette.shadow}`,
  },
}));
