import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useAppTheme } from '../../hooks/theme';
import type { ToneName } from '../../theme/themes';
import { radius, space } from '../../theme/tokens';
import { Text } from './Text';

export function Badge({ label, tone }: { label: string; tone: ToneName }): ReactNode {
  const { ink, tint } = useAppTheme().tones[tone];
  return (
    <View style={[styles.badge, { backgroundColor: tint }]}>
      <Text color={ink}>{label}</Text>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    maxWidth: '100%',
    paddingHorizontal: space.md,
    paddingVertical: 3,
    borderRadius: radius.pill,
  },
});
