import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useAppTheme } from '../../hooks/theme';
import { space } from '../../theme/tokens';
import { Text } from './Text';

interface Props {
  children: string;
  color?: string;
  maxLines?: number;
}

/** The user's own text, beside a vertical rule. */
export function Quote({ children, color, maxLines }: Props): ReactNode {
  const { colors } = useAppTheme();
  return (
    <View style={[styles.quote, { borderColor: color ?? colors.outlineVariant }]}>
      <Text color={color} numberOfLines={maxLines}>
        {children}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({ quote: { paddingLeft: space.block, borderLeftWidth: 2 } });
