import { View } from 'react-native';
import { AppText } from '../components/AppText';
import { Touchable } from '../components/Touchable';
import { TEXT } from '../constants/text';
import { themedStyles } from '../theme/themedStyles';

export function TabBar({ state, navigation, insets }) {
  const styles = useStyles();

  function openTab(route) {
    // The list scrolls to its top when its own tab is pressed again.
    navigation.emit({
      type: 'tabPress',
      target: route.key,
      canPreventDefault: true,
    });
    navigation.navigate(route.name);
  }

  return (
    <View
      role="tablist"
      style={[styles.bar, { paddingBottom: Math.max(insets.bottom, 10) }]}
    >
      {state.routes.map((route, index) => {
        const isActive = index === state.index;
        return (
          <Touchable
            key={route.key}
            role="tab"
            aria-selected={isActive}
            style={[styles.tab, isActive && styles.active]}
            onPress={() => openTab(route)}
          >
            <AppText
              variant="label"
              tone={isActive ? 'accent' : 'softInk'}
              numberOfLines={1}
              style={styles.label}
            >
              {TEXT.tabs[route.name]}
            </AppText>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = themedStyles(palette => ({
  bar: {
    flexDirection: 'row',
    paddingTop: 10,
    paddingHorizontal: 8,
    borderTopLeftRadius: 24,
    borderTopRightRadius: 24,
    backgroundColor: palette.card,
    boxShadow: `0 -4px 16px ${palette.shadow}`,
  },
  tab: { flexGrow: 1, flexShrink: 1, paddingHorizontal: 4, borderRadius: 16 },
  active: { backgroundColor: palette.softAccent },
  label: { textAlign: 'center' },
}));
