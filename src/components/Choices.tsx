import type { ReactNode } from 'react';
import { PixelRatio, StyleSheet, View } from 'react-native';
import { useAppTheme } from '../hooks/theme';
import { radius, space, TOUCH_TARGET } from '../theme/tokens';
import { Text } from './Text';
import { Touchable } from './Touchable';

const MIN_CELL_WIDTH = 84;

interface Props<Value> {
  /** `chips` wrap freely, `grid` puts chips in up to three columns, and `segments` share a track. */
  look: 'chips' | 'grid' | 'segments';
  /** Names the group for screen readers. */
  label: string;
  options: readonly Value[];
  value: Value | undefined;
  labelOf: (option: Value) => string;
  spokenLabelOf?: (option: Value) => string;
  onChange: (option: Value) => void;
}

/** One of a few. Paper's Chip and SegmentedButtons are under 44 points and clip large text. */
export function Choices<Value extends string | number>(props: Props<Value>): ReactNode {
  const { look, label, options, value, labelOf, spokenLabelOf, onChange } = props;
  const { colors, tones } = useAppTheme();
  const chipColors = {
    ink: tones.accent.ink,
    on: { backgroundColor: tones.accent.tint, borderColor: colors.primary },
    off: { backgroundColor: colors.surface, borderColor: colors.outlineVariant },
  };
  const gridCell = [styles.cell, { minWidth: MIN_CELL_WIDTH * PixelRatio.getFontScale() }];
  const { group, shape, ink, on, off } = {
    chips: { ...chipColors, group: styles.chips, shape: styles.chip },
    grid: { ...chipColors, group: styles.chips, shape: gridCell },
    segments: {
      group: [styles.track, { backgroundColor: tones.quiet.tint }],
      shape: styles.segment,
      ink: colors.primary,
      on: { backgroundColor: colors.surface, borderColor: colors.primary },
      off: { borderColor: 'transparent' },
    },
  }[look];

  return (
    <View role="radiogroup" aria-label={label} style={[styles.group, group]}>
      {options.map((option) => (
        <Touchable
          key={option}
          role="radio"
          aria-checked={option === value}
          aria-label={spokenLabelOf?.(option)}
          onPress={() => onChange(option)}
          style={[styles.option, shape, option === value ? on : off]}
        >
          <Text variant="labelMedium" muted color={option === value ? ink : undefined}>
            {labelOf(option)}
          </Text>
        </Touchable>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  group: { flexDirection: 'row', flexWrap: 'wrap' },
  chips: { gap: 6 },
  track: { padding: 3, borderRadius: radius.md },
  option: {
    minHeight: TOUCH_TARGET,
    minWidth: TOUCH_TARGET,
    maxWidth: '100%',
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 1,
    borderRadius: radius.sm + 2,
  },
  chip: { paddingHorizontal: 10 },
  cell: { flexGrow: 1, flexBasis: '30%' },
  segment: { flexGrow: 1, paddingHorizontal: space.sm },
});
