import { useEffect, useImperativeHandle, useRef, useState } from 'react';
import { View } from 'react-native';
import { Glyph } from '../../../components/AppText';
import { Input } from '../../../components/TextField';
import { Touchable } from '../../../components/Touchable';
import { TEXT } from '../../../constants/text';
import { GUTTER } from '../../../theme/metrics';
import { themedStyles } from '../../../theme/themedStyles';

const PAUSE_MS = 200;
const LONGEST_QUERY = 200;

// Spares a screen reader or a keyboard two buttons of the same name.
const TOUCH_ONLY = { 'aria-hidden': true, accessible: false, tabIndex: -1 };

/**
 * Keeps keystrokes to itself and calls `onSettle` when typing pauses. Its ref
 * has `text`, which may be ahead of the settled `query`.
 */
export function SearchBar({ ref, query, isClearOfferedBelow, onSettle }) {
  const styles = useStyles();
  const [text, setText] = useState(query);
  const [hasFocus, setHasFocus] = useState(false);
  const settled = useRef(query);

  useImperativeHandle(ref, () => ({ text }), [text]);

  // The query was changed from elsewhere, such as the no-match card.
  useEffect(() => {
    if (query !== settled.current) {
      settled.current = query;
      setText(query);
    }
  }, [query]);

  useEffect(() => {
    const timer = setTimeout(() => {
      settled.current = text;
      onSettle(text);
    }, PAUSE_MS);
    return () => clearTimeout(timer);
  }, [text, onSettle]);

  function clearSearch() {
    setText('');
    onSettle('');
  }

  return (
    <View style={[styles.pill, hasFocus && styles.focused]}>
      <Input
        aria-label={TEXT.list.search}
        placeholder={TEXT.list.search}
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="search"
        maxLength={LONGEST_QUERY}
        value={text}
        style={styles.input}
        onChangeText={setText}
        onFocus={() => setHasFocus(true)}
        onBlur={() => setHasFocus(false)}
      />
      {text !== '' && (
        <Touchable
          aria-label={TEXT.list.clearSearch}
          {...(isClearOfferedBelow && TOUCH_ONLY)}
          style={styles.clear}
          onPress={clearSearch}
        >
          <Glyph size={24} tone="softInk">
            ×
          </Glyph>
        </Touchable>
      )}
    </View>
  );
}

const useStyles = themedStyles(palette => ({
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    marginHorizontal: GUTTER,
    marginBottom: 6,
    paddingRight: 6,
    borderRadius: 28,
    borderWidth: 1,
    borderColor: palette.hairline,
    backgroundColor: palette.card,
  },
  focused: { borderColor: palette.accent },
  input: { flex: 1, minWidth: 0, minHeight: 52, paddingLeft: 16 },
  clear: { alignItems: 'center' },
}));
