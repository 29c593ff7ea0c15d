import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useAppTheme } from '../hooks/theme';
import { space } from '../theme/tokens';
import { Text } from './Text';

const OVERLAP = 9;

/** Sits in a field's top edge. Paper's floating label clips Thai tone marks and large text. */
export function FieldLabel({ label, invalid }: { label: string; invalid?: boolean }): ReactNode {
  const { colors } = useAppTheme();
  return (
    <View aria-hidden style={styles.label}>
      <View style={[styles.notch, { backgroundColor: colors.surface }]} />
      <Text variant="bodySmall" muted color={invalid ? colors.error : undefined}>
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  label: {
    zIndex: 1,
    alignSelf: 'flex-start',
    marginLeft: space.md,
    marginBottom: -OVERLAP,
    paddingHorizontal: space.xs,
    pointerEvents: 'none',
  },
  notch: { position: 'absolute', left: 0, right: 0, bottom: OVERLAP - 2, height: 2 },
});
