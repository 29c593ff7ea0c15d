import type { ReactNode } from 'react';
import { StyleSheet, View, type AccessibilityProps } from 'react-native';
import { useAppTheme } from '../../hooks/theme';
import { useTranslator } from '../../hooks/translator';
import type { TruncatedList } from '../../hooks/useTruncatedList';
import { getFontStyle } from '../../theme/fonts';
import { radius, space } from '../../theme/tokens';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

const MIN_TITLE_WIDTH = 100;

export interface RowBehavior extends AccessibilityProps {
  onPress?: () => void;
}

export interface RowProps extends RowBehavior {
  /** A string, or nested `Text`. */
  title: ReactNode;
  subtitle?: ReactNode;
  /** Clamps the subtitle, for long user text that a tap opens in full. */
  subtitleLines?: number;
  /** The colour of a dot before the subtitle. */
  dot?: string;
  icon?: IconName;
  iconColor?: string;
  leading?: ReactNode;
  /** A value or a badge. It moves under the title when large text leaves it no room. */
  detail?: ReactNode;
  trailing?: ReactNode;
  chevron?: boolean;
  bold?: boolean;
  /** Colours the icon and all text. */
  color?: string;
}

export function Row(props: RowProps): ReactNode {
  const { title, subtitle, subtitleLines, dot, icon, iconColor, leading, detail, ...others } =
    props;
  const { trailing, chevron, bold, color, onPress, ...accessibility } = others;
  const { fontScale } = useAppTheme();

  const dotOffset = (getFontStyle('bodySmall', fontScale).lineHeight - space.sm) / 2;

  const content = (
    <>
      {icon ? <Icon name={icon} color={iconColor ?? color} /> : leading}
      <View style={styles.body}>
        <View style={[styles.texts, { flexBasis: MIN_TITLE_WIDTH * fontScale }]}>
          <Text variant={bold ? 'label' : 'body'} color={color}>
            {title}
          </Text>
          {Boolean(subtitle) && (
            <View style={styles.subtitle}>
              {dot !== undefined && (
                <View
                  testID="dot"
                  style={[styles.dot, { backgroundColor: dot, marginTop: dotOffset }]}
                />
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

/** Places `control` beside a row, since a button cannot be nested in another. */
export function RowWithControl({
  control,
  children,
}: {
  control: ReactNode;
  children: ReactNode;
}): ReactNode {
  return (
    <View style={styles.withControl}>
      <View style={styles.besideControl}>{children}</View>
      {control}
    </View>
  );
}

export function ShowMoreRow({
  nextCount,
  showMore,
}: Omit<TruncatedList<unknown>, 'visibleItems'>): ReactNode {
  const { t } = useTranslator();
  const { colors } = useAppTheme();
  return (
    <Row
      icon="chevron-down"
      color={colors.primary}
      title={t('common.showMore', { count: nextCount })}
      onPress={showMore}
    />
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: 48,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    paddingHorizontal: space.lg,
    paddingVertical: 9,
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
  subtitle: { flexDirection: 'row', gap: 6 },
  subtitleText: { flex: 1 },
  withControl: { flexDirection: 'row', alignItems: 'center', paddingRight: space.xs },
  besideControl: { flex: 1, marginRight: -space.md },
  dot: { width: space.sm, height: space.sm, borderRadius: radius.pill },
});
