import type { ReactNode } from 'react';
import { Animated, StyleSheet, View } from 'react-native';
import { useGlide } from '../hooks/motion';
import { useWords } from '../hooks/runtime';
import { useAppTheme } from '../hooks/theme';
import { space } from '../theme/tokens';
import { Icon } from './Icon';
import type { Option } from './OptionsSheet';
import { RowMenu } from './RowMenu';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface Props {
  text: string;
  /** Stands under the text. */
  children?: ReactNode;
  checked: boolean;
  onChange: (checked: boolean) => void;
  onEdit: () => void;
  onDelete: () => void;
  /** They go between Edit and Delete in the row's menu. */
  moreOptions?: readonly Option[];
  trailing?: ReactNode;
}

/** A gift idea or a plan step. */
export function CheckRow(props: Props): ReactNode {
  const { text, children, checked, onChange, onEdit, onDelete, moreOptions = [], trailing } = props;
  const { t } = useWords();
  const { colors } = useAppTheme();
  const scale = useGlide(Number(checked)).interpolate({
    inputRange: [0, 0.6, 1],
    outputRange: [1, 1.25, 1],
  });

  return (
    <View style={styles.row}>
      <Touchable
        role="checkbox"
        aria-checked={checked}
        onPress={() => onChange(!checked)}
        style={styles.check}
      >
        <Animated.View style={{ transform: [{ scale }] }}>
          <Icon
            name={checked ? 'checkbox-marked' : 'checkbox-blank-outline'}
            color={checked ? colors.primary : undefined}
          />
        </Animated.View>
        <View style={styles.texts}>
          <Text variant="labelLarge" muted={checked} style={checked && styles.struck}>
            {text}
          </Text>
          {children}
        </View>
      </Touchable>
      <RowMenu
        text={text}
        options={[
          { label: t('common.edit'), icon: 'pencil-outline', onPress: onEdit },
          ...moreOptions,
        ]}
        onDelete={onDelete}
      />
      {trailing}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', paddingRight: space.xs },
  check: {
    flex: 1,
    minHeight: 52,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    paddingLeft: space.screen,
    paddingVertical: 10,
  },
  texts: { flex: 1 },
  struck: { textDecorationLine: 'line-through' },
});
