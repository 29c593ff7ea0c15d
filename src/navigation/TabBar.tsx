import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon, type IconName } from '../components/Icon';
import { Text } from '../components/Text';
import { Touchable } from '../components/Touchable';
import { useWords } from '../hooks/runtime';
import { useAppTheme } from '../hooks/theme';
import { contentColumn, radius, space } from '../theme/tokens';
import type { TabRoutes } from './routes';

const ICONS: Record<keyof TabRoutes, IconName> = {
  Notebooks: 'notebook-outline',
  AllDates: 'calendar-month-outline',
  Settings: 'cog-outline',
};

/** The stock bar has a fixed height, which clips Thai tone marks and large text. */
export function TabBar({ state, navigation, insets }: BottomTabBarProps): ReactNode {
  const { t } = useWords();
  const { colors, tones } = useAppTheme();
  const look = { backgroundColor: colors.surface, borderColor: colors.outlineVariant };

  return (
    <View style={[styles.bar, look, { paddingBottom: insets.bottom }]}>
      <View role="tablist" style={styles.tabs}>
        {state.routes.map((route, index) => {
          const name = route.name as keyof TabRoutes;
          const tone = index === state.index ? tones.accent : undefined;
          return (
            <Touchable
              key={route.key}
              role="tab"
              aria-selected={index === state.index}
              onPress={() => navigation.navigate(name)}
              style={styles.tab}
            >
              <View style={[styles.pill, { backgroundColor: tone?.tint ?? colors.surface }]}>
                <Icon name={ICONS[name]} color={tone?.ink} />
              </View>
              <Text variant="labelSmall" muted color={tone?.ink} maxFontSizeMultiplier={1.5}>
                {t(`tabs.${name}`)}
              </Text>
            </Touchable>
          );
        })}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { borderTopWidth: 1 },
  tabs: { ...contentColumn, flexDirection: 'row' },
  tab: {
    flex: 1,
    alignItems: 'center',
    gap: 2,
    paddingVertical: space.sm,
    borderRadius: radius.md,
  },
  pill: { paddingHorizontal: 18, paddingVertical: 3, borderRadius: radius.lg },
});
