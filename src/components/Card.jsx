import { View } from 'react-native';
import { themedStyles } from '../theme/themedStyles';

export function Card({ style, ...props }) {
  return <View style={[useStyles().card, style]} {...props} />;
}

const useStyles = themedStyles(palette => ({
  card: {
    gap: 14,
    padding: 16,
    borderRadius: 18,
    borderWidth: 1,
    borderColor: palette.hairline,
    backgroundColor: palette.card,
  },
}));
