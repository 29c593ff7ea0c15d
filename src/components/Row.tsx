import type { ReactNode } from 'react';
import { PixelRatio, StyleSheet, View, type AccessibilityProps } from 'react-native';
import { space } from '../theme/tokens';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

const NARROWEST_TITLE = 110;

export interface RowBehaviour extends AccessibilityProps {
  onPress?: () => void;
}

export interface RowProps extends RowBehaviour {
  title: string;
  subtitle?: string | null;
  /** Clamps the subtitle, for his own long text that opens in full on a tap. */
  subtitleLines?: number;
  /** The colour of a dot before the subtitle. */
  dot?: string;
  icon?: IconName;
  leading?: ReactNode;
  /** A value or a badge. It moves under the title when large text leaves it no room. */
  detail?: ReactNode;
  trailing?: ReactNode;
  chevron?: boolean;
  bold?: boolean;
  color?: string;
}

export function Row(props: RowProps): ReactNode {
  const { title, subtitle, subtitleLines, dot, icon, leading, detail, ...others } = props;
  const { trailing, chevron, bold, color, onPress, ...accessibility } = others;

  const content = (
    <>
      {icon ? <Icon name={icon} color={color} /> : leading}
      <View style={styles.body}>
        <View style={[styles.texts, { flexBasis: NARROWEST_TITLE * PixelRatio.getFontScale() }]}>
          <Text variant={bold ? 'titleSmall' : 'labelLarge'} color={color}>
            {title}
          </Text>
          {Boolean(subtitle) && (
            <View style={styles.subtitle}>
              {dot !== undefined && (
                <View testID="dot" style={[styles.dot, { backgroundColor: dot }]} />
              )}
              <Text muted color={color} numberOfLines={subtitleLines} style={styles.subtitleText}>
                {subtitle}
              </Text>
            </View>
          )}
        </View>
        {detail}
      </View>
      {chevron ? <Icon name="chevron-right" size={22} color={color} /> : trailing}
    </>
  );

  return onPress ? (
    <Touchable onPress={onPress} style={styles.row} {...accessibility}>
      {content}
    </Touchable>
  ) : (
    <View accessible style={styles.row}>
      {content}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: 52,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    paddingHorizontal: space.screen,
    paddingVertical: 10,
  },
  body: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: space.sm,
    rowGap: space.xs,
  },
  texts: { flexGrow: 1, flexShrink: 1 },
  subtitle: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  subtitleText: { flex: 1 },
  dot: { width: 10, height: 10, borderRadius: 5 },
});
