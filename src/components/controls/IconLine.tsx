import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useAppTheme } from '../../hooks/theme';
import { getFontStyle } from '../../theme/fonts';
import { space } from '../../theme/tokens';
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
  // The icon ignores the font scale, so it is centred on the text's first line.
  const { lineHeight } = getFontStyle('bodySmall', useAppTheme().fontScale);
  return (
    <View style={styles.line}>
      <View style={[styles.icon, { height: lineHeight }]}>
        <Icon name={icon} size={20} color={color} />
      </View>
      <Text muted color={color} numberOfLines={lines} style={styles.text}>
        {children}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', flexShrink: 1, gap: space.sm },
  icon: { justifyContent: 'center' },
  text: { flexShrink: 1 },
});
