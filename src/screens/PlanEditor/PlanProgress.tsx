import type { ReactNode } from 'react';
import { Animated, StyleSheet, View } from 'react-native';
import { Text } from '../../components/controls/Text';
import type { SurprisePlan } from '../../domain/surprisePlan';
import { useAnimatedNumber } from '../../hooks/motion';
import { useAppTheme } from '../../hooks/theme';
import { useTranslator } from '../../hooks/translator';
import { radius, space } from '../../theme/tokens';

interface Props {
  title: string;
  plan: SurprisePlan;
}

export function PlanProgress({ title, plan: { done, total } }: Props): ReactNode {
  const { t } = useTranslator();
  const { colors } = useAppTheme();
  const width = useAnimatedNumber(done / Math.max(total, 1)).interpolate({
    inputRange: [0, 1],
    outputRange: ['0%', '100%'],
  });
  return (
    <View style={styles.progress}>
      <View style={styles.heading}>
        <Text variant="label" style={styles.title}>
          {title}
        </Text>
        <Text variant="label">{`${done}/${total}`}</Text>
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
  bar: { height: 4, borderRadius: radius.pill },
});
