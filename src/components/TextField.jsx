import { useState } from 'react';
import { TextInput, View } from 'react-native';
import { TEXT } from '../constants/text';
import { usePalette } from '../theme/palette';
import { themedStyles } from '../theme/themedStyles';
import { TYPE } from '../theme/type';
import { AppText } from './AppText';

const COUNTER_FROM = 0.8;

/** A bare text input in the app's font and colours. */
export function Input({ style, ...props }) {
  const styles = useStyles();
  const palette = usePalette();
  return (
    <TextInput
      autoComplete="off"
      importantForAutofill="no"
      cursorColor={palette.accent}
      placeholderTextColor={palette.hint}
      style={[styles.input, style]}
      {...props}
    />
  );
}

/** An input with its label, its error, and a counter when it nears `limit`. */
export function TextField({ label, value, limit, error, onFocus, ...props }) {
  const styles = useStyles();
  const [hasFocus, setHasFocus] = useState(false);
  return (
    <View style={styles.field}>
      <View style={styles.labels}>
        <AppText variant="label" tone="softInk">
          {label}
        </AppText>
        {value.length >= limit * COUNTER_FROM && (
          <AppText
            variant="label"
            tone={value.length >= limit ? 'danger' : 'softInk'}
          >
            {TEXT.editor.counter(value.length, limit)}
          </AppText>
        )}
      </View>
      <Input
        aria-label={label}
        aria-invalid={Boolean(error)}
        value={value}
        maxLength={limit}
        style={[
          styles.box,
          props.multiline && styles.lines,
          hasFocus && styles.focused,
          error && styles.invalid,
        ]}
        onFocus={() => {
          setHasFocus(true);
          onFocus();
        }}
        onBlur={() => setHasFocus(false)}
        {...props}
      />
      {error ? (
        <AppText role="alert" aria-live="polite" variant="small" tone="danger">
          {error}
        </AppText>
      ) : null}
    </View>
  );
}

const useStyles = themedStyles(palette => ({
  // No line height: iOS misplaces the text of a one-line input that has one.
  input: {
    fontFamily: TYPE.body.fontFamily,
    fontSize: TYPE.body.fontSize,
    color: palette.ink,
  },
  field: { gap: 6 },
  labels: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: 8,
  },
  box: {
    minHeight: 50,
    paddingHorizontal: 14,
    paddingVertical: 12,
    borderRadius: 14,
    borderWidth: 1,
    borderColor: palette.outline,
    backgroundColor: palette.field,
  },
  // A long note scrolls inside its box, which fits above a small phone's keyboard.
  lines: {
    minHeight: 98,
    maxHeight: 194,
    lineHeight: TYPE.body.lineHeight,
    textAlignVertical: 'top',
  },
  focused: {
    borderColor: palette.accent,
    boxShadow: `0 0 0 1px ${palette.accent}`,
  },
  invalid: {
    borderColor: palette.danger,
    boxShadow: `0 0 0 1px ${palette.danger}`,
  },
}));
