import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { space } from '../theme/tokens';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';

interface Props {
  icon: IconName;
  children: string;
  color?: string;
  lines?: number;
}

/** A line of small text after an icon. */
export function IconLine({ icon, children, color, lines }: Props): ReactNode {
  return (
    <View style={styles.line}>
      <Icon name={icon} size={20} color={color} />
      <Text muted color={color} numberOfLines={lines} style={styles.text}>
        {children}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', flexShrink: 1, gap: space.sm },
  text: { flexShrink: 1 },
});
