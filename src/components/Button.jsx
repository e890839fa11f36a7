import { ActivityIndicator } from 'react-native';
import { TOUCH } from '../theme/metrics';
import { usePalette } from '../theme/palette';
import { themedStyles } from '../theme/themedStyles';
import { AppText } from './AppText';
import { Touchable } from './Touchable';

const TONES = {
  main: 'onAccent',
  secondary: 'accent',
  danger: 'danger',
  plain: 'softInk',
};

/** `kind` is main, secondary, danger or plain. A compact one fits a header. */
export function Button({
  label,
  kind = 'main',
  isCompact = false,
  isBusy = false,
  isDisabled = false,
  ...props
}) {
  const styles = useStyles();
  const palette = usePalette();
  return (
    <Touchable
      aria-label={label}
      aria-busy={isBusy}
      disabled={isDisabled || isBusy}
      style={[
        styles.button,
        styles[kind],
        isCompact && styles.compact,
        isDisabled && !isBusy && styles.disabled,
      ]}
      {...props}
    >
      {isBusy && !isCompact && (
        <ActivityIndicator aria-hidden color={palette[TONES[kind]]} />
      )}
      <AppText variant="strong" tone={TONES[kind]} style={styles.label}>
        {label}
      </AppText>
    </Touchable>
  );
}

const useStyles = themedStyles(palette => ({
  button: {
    minHeight: 54,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    paddingHorizontal: 16,
    paddingVertical: 6,
    borderRadius: 14,
    borderWidth: 1,
  },
  main: { backgroundColor: palette.accent, borderColor: palette.accent },
  secondary: { backgroundColor: palette.card, borderColor: palette.accent },
  danger: { backgroundColor: palette.card, borderColor: palette.danger },
  plain: { backgroundColor: palette.card, borderColor: palette.hairline },
  compact: { minHeight: TOUCH, paddingHorizontal: 12, paddingVertical: 0 },
  disabled: { opacity: 0.45 },
  label: { flexShrink: 1, textAlign: 'center' },
}));
