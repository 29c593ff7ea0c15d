import type { ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import type { Tone } from '../../domain/colors';
import { getInitial } from '../../domain/text';
import { radius } from '../../theme/tokens';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';

interface Props {
  size: number;
  tone: Tone;
  /** Shown when there is no name. */
  icon?: IconName;
  name?: string;
  style?: StyleProp<ViewStyle>;
}

/** A tinted circle around a person's initial or an icon. */
export function Disc({ size, tone, icon = 'account', name = '', style }: Props): ReactNode {
  const initial = getInitial(name);
  const circle = { width: size, height: size, backgroundColor: tone.tint };
  return (
    <View aria-hidden style={[styles.disc, circle, style]}>
      {initial ? (
        <Text
          variant="heading"
          color={tone.ink}
          style={{ fontSize: size * 0.42, lineHeight: size * 0.7 }}
        >
          {initial}
        </Text>
      ) : (
        <Icon name={icon} size={size / 2} color={tone.ink} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  disc: { alignItems: 'center', justifyContent: 'center', borderRadius: radius.pill },
});
