import type { ReactNode } from 'react';
import { Animated, StyleSheet, View } from 'react-native';
import type { SurprisePlan } from '../domain/surprisePlan';
import { useGlide } from '../hooks/motion';
import { useWords } from '../hooks/runtime';
import { useAppTheme } from '../hooks/theme';
import { radius, space } from '../theme/tokens';
import { Icon } from './Icon';
import { Text } from './Text';

interface Props {
  title: string;
  plan: SurprisePlan;
  chevron?: boolean;
}

export function PlanProgress({ title, plan: { done, total }, chevron }: Props): ReactNode {
  const { t } = useWords();
  const { colors } = useAppTheme();
  const width = useGlide(done / Math.max(total, 1)).interpolate({
    inputRange: [0, 1],
    outputRange: ['0%', '100%'],
  });
  return (
    <View style={styles.progress}>
      <View style={styles.heading}>
        <Text variant="titleSmall" style={styles.title}>
          {title}
        </Text>
        <Text variant="labelLarge">{`${done}/${total}`}</Text>
        {chevron && <Icon name="chevron-right" size={22} />}
      </View>
      <View
        accessible
        role="progressbar"
        aria-label={t('plan.progress', { done, total })}
        aria-valuemin={0}
        aria-valuemax={total}
        aria-valuenow={done}
        style={[styles.bar, { backgroundColor: colors.outlineVariant }]}
      >
        <Animated.View style={[styles.bar, { width, backgroundColor: colors.primary }]} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  progress: { gap: space.sm },
  heading: { flexDirection: 'row', alignItems: 'center', gap: space.sm },
  title: { flex: 1 },
  bar: { height: 4, borderRadius: radius.round },
});
