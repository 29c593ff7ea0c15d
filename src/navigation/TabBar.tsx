import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon, type IconName } from '../components/controls/Icon';
import { Text } from '../components/controls/Text';
import { Touchable } from '../components/controls/Touchable';
import { useAppTheme } from '../hooks/theme';
import { useTranslator } from '../hooks/translator';
import { contentColumn, radius, space } from '../theme/tokens';
import type { TabRoutes } from './routes';

const ICONS: Record<keyof TabRoutes, IconName> = {
  Notebooks: 'notebook-outline',
  AllDates: 'calendar-month-outline',
  Settings: 'cog-outline',
};

/** The stock bar has a fixed height, which clips Thai tone marks and large text. */
export function TabBar({ state, navigation, insets }: BottomTabBarProps): ReactNode {
  const { t } = useTranslator();
  const { colors } = useAppTheme();

  return (
    <View role="tablist" style={[styles.tabs, { marginBottom: insets.bottom }]}>
      {state.routes.map((route, index) => {
        const name = route.name as keyof TabRoutes;
        const isSelected = index === state.index;
        const color = isSelected ? colors.primary : colors.onSurfaceVariant;
        return (
          <Touchable
            key={route.key}
            role="tab"
            aria-selected={isSelected}
            onPress={() => navigation.navigate(name)}
            style={styles.tab}
          >
            <Icon name={ICONS[name]} size={22} color={color} />
            <Text variant="tab" color={color}>
              {t(`tabs.${name}`)}
            </Text>
            <View style={[styles.indicator, isSelected && { backgroundColor: color }]} />
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  tabs: { ...contentColumn, flexDirection: 'row' },
  tab: { flex: 1, alignItems: 'center', paddingVertical: space.sm, borderRadius: radius.field },
  indicator: { width: 18, height: 3, marginTop: space.xxs, borderRadius: radius.pill },
});
