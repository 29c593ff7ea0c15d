import type { ReactNode } from 'react';
import { Animated, StyleSheet, View } from 'react-native';
import { useAnimatedNumber } from '../../hooks/motion';
import { useAppTheme } from '../../hooks/theme';
import { radius } from '../../theme/tokens';
import { Row, type RowProps } from './Row';

const THUMB_TRAVEL = 18;

interface Props extends Pick<RowProps, 'title' | 'subtitle' | 'icon'> {
  value: boolean;
  onChange: (value: boolean) => void;
}

/** The whole row is the switch, so it is one large target with one name. */
export function SwitchRow({ value, onChange, ...row }: Props): ReactNode {
  const { colors } = useAppTheme();
  const translateX = useAnimatedNumber(value ? THUMB_TRAVEL : 0);
  const thumb = { backgroundColor: colors.surface, transform: [{ translateX }] };
  return (
    <Row
      {...row}
      role="switch"
      aria-checked={value}
      onPress={() => onChange(!value)}
      trailing={
        <View style={[styles.track, { backgroundColor: value ? colors.primary : colors.outline }]}>
          <Animated.View style={[styles.thumb, thumb]} />
        </View>
      }
    />
  );
}

const styles = StyleSheet.create({
  track: { width: 42, marginVertical: 6, padding: 3, borderRadius: radius.pill },
  thumb: { width: 18, height: 18, borderRadius: radius.pill },
});
