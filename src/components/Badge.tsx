import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Certainty } from '../domain/records';
import { useWords } from '../hooks/runtime';
import { useAppTheme } from '../hooks/theme';
import type { AppTheme } from '../theme/themes';
import { radius, space } from '../theme/tokens';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';

export interface BadgeLook {
  tone: keyof AppTheme['tones'];
  icon?: IconName;
}

export function Badge({ label, tone, icon }: BadgeLook & { label: string }): ReactNode {
  const { ink, tint } = useAppTheme().tones[tone];
  return (
    <View style={[styles.badge, { backgroundColor: tint }]}>
      {icon && <Icon name={icon} size={15} color={ink} />}
      <Text variant="labelSmall" color={ink} style={styles.label}>
        {label}
      </Text>
    </View>
  );
}

export const CERTAINTY_LOOKS: Record<Certainty, BadgeLook> = {
  certain: { tone: 'accent', icon: 'check' },
  observed: { tone: 'quiet', icon: 'eye-outline' },
  ask_again: { tone: 'soon', icon: 'help-circle-outline' },
};

export function CertaintyBadge({ certainty }: { certainty: Certainty }): ReactNode {
  const { t } = useWords();
  return <Badge label={t(`certainties.${certainty}`)} {...CERTAINTY_LOOKS[certainty]} />;
}

const styles = StyleSheet.create({
  badge: {
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.xs,
    paddingHorizontal: space.sm,
    paddingVertical: 3,
    borderRadius: radius.sm,
  },
  label: { flexShrink: 1 },
});
