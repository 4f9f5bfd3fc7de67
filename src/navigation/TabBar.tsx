import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import { StyleSheet, View } from 'react-native';

import { Icon } from '../components/common/Icon';
import { ThemedText } from '../components/common/ThemedText';
import { Touchable } from '../components/common/Touchable';
import { MAX_CONTENT_WIDTH } from '../theme/metrics';
import { useAppTheme } from '../theme/theme';
import { TAB_LABEL_MAX_FONT_SCALE } from '../theme/typography';

const TABS = [
  { routeName: 'Today', label: 'Today', icon: 'timer' },
  { routeName: 'BodyMap', label: 'Body Map', icon: 'body' },
  { routeName: 'History', label: 'History', icon: 'bar-chart' },
  { routeName: 'Settings', label: 'Settings', icon: 'settings' },
] as const;

/** Replaces the default tab bar, which treats a slow tap as a long press and does not navigate. */
export function TabBar({ state, navigation, insets }: BottomTabBarProps) {
  const { colors } = useAppTheme();
  const barStyle = {
    paddingBottom: insets.bottom,
    paddingLeft: insets.left,
    paddingRight: insets.right,
    backgroundColor: colors.surface,
    borderColor: colors.outlineVariant,
  };

  function handleTabPress(routeName: string) {
    const target = state.routes.find((route) => route.name === routeName)?.key;
    navigation.emit({ type: 'tabPress', target, canPreventDefault: true });
    navigation.navigate(routeName, undefined, { merge: true });
  }

  return (
    <View role="tablist" style={[styles.bar, barStyle]}>
      {TABS.map(({ routeName, label, icon }) => {
        const isFocused = state.routeNames[state.index] === routeName;
        const color = isFocused ? 'primary' : 'onSurfaceVariant';
        return (
          <Touchable
            key={routeName}
            role="tab"
            aria-label={label}
            isSelected={isFocused}
            style={styles.tab}
            onPress={() => handleTabPress(routeName)}
          >
            <Icon name={isFocused ? icon : `${icon}-outline`} color={color} size={27} />
            <ThemedText
              variant="label"
              color={color}
              maxFontSizeMultiplier={TAB_LABEL_MAX_FONT_SCALE}
            >
              {label}
            </ThemedText>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', justifyContent: 'center', borderTopWidth: 1 },
  tab: { flex: 1, gap: 2, maxWidth: MAX_CONTENT_WIDTH / TABS.length },
});
