import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/app-text';
import { Icon } from '@/components/icon';
import { Touchable } from '@/components/touchable';
import { SPACING } from '@/constants/layout';
import { FIXED_LAYOUT_FONT_SCALE } from '@/constants/typography';
import { ActiveSessionBanner } from '@/features/session/components/active-session-banner';
import { createStyleHook } from '@/hooks/use-theme';

const TAB_ICONS = {
  Home: 'car',
  Spots: 'bookmark',
  Tips: 'bulb',
  History: 'time',
  Settings: 'settings',
} as const;

export function TabBar({ state, navigation, insets }: BottomTabBarProps): ReactNode {
  const styles = useStyles();
  const isHomeSelected = state.routeNames[state.index] === 'Home';

  return (
    <View style={styles.container}>
      {!isHomeSelected && <ActiveSessionBanner onPress={() => navigation.navigate('Home')} />}
      <View role="tablist" style={[styles.bar, { paddingBottom: insets.bottom }]}>
        {state.routeNames.map((name, index) => {
          const isSelected = index === state.index;
          const icon = TAB_ICONS[name as keyof typeof TAB_ICONS];
          const color = isSelected ? 'accentText' : 'textTertiary';
          return (
            <Touchable
              key={name}
              role="tab"
              aria-label={name}
              aria-selected={isSelected}
              onPress={() => navigation.navigate(name)}
              style={styles.tab}
            >
              <Icon name={isSelected ? icon : `${icon}-outline`} color={color} size={22} />
              <AppText
                variant="small"
                color={color}
                maxFontSizeMultiplier={FIXED_LAYOUT_FONT_SCALE}
              >
                {name}
              </AppText>
            </Touchable>
          );
        })}
      </View>
    </View>
  );
}

const useStyles = createStyleHook((colors) => ({
  container: { backgroundColor: colors.background },
  bar: {
    flexDirection: 'row',
    backgroundColor: colors.card,
    borderTopWidth: 1,
    borderTopColor: colors.border,
  },
  tab: { flex: 1, alignItems: 'center', paddingVertical: SPACING.xs },
}));
