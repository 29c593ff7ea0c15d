import type { ReactNode } from 'react';
import { Animated, StyleSheet, View } from 'react-native';
import { useGlide } from '../hooks/motion';
import { useAppTheme } from '../hooks/theme';
import { radius } from '../theme/tokens';
import { Row, type RowProps } from './Row';

const THUMB_TRAVEL = 18;

interface Props extends Pick<RowProps, 'title' | 'subtitle' | 'icon'> {
  value: boolean;
  onChange: (value: boolean) => void;
}

/** The whole row is the switch, so it is one large target with one name. */
export function SwitchRow({ value, onChange, ...row }: Props): ReactNode {
  const { colors } = useAppTheme();
  const translateX = useGlide(value ? THUMB_TRAVEL : 0);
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
  track: { width: 46, padding: 3, borderRadius: radius.round },
  thumb: { width: 22, height: 22, borderRadius: radius.round },
});
