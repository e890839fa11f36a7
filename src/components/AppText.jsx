import { StyleSheet, Text } from 'react-native';
import { usePalette } from '../theme/palette';
import { TYPE } from '../theme/type';

const variants = StyleSheet.create(TYPE);

/** All text goes through here. `tone` names a colour of the palette. */
export function AppText({ variant = 'body', tone = 'ink', style, ...props }) {
  const color = usePalette()[tone];
  return (
    <Text
      lineBreakStrategyIOS="hangul-word"
      style={[variants[variant], { color }, style]}
      {...props}
    />
  );
}

/** A character used as an icon. It keeps its size, to stay inside its shape. */
export function Glyph({ size, variant = 'body', ...props }) {
  return (
    <AppText
      aria-hidden
      allowFontScaling={false}
      variant={variant}
      style={{ fontSize: size, lineHeight: Math.round(size * 1.2) }}
      {...props}
    />
  );
}
