import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon } from '../../components/Icon';
import { Touchable } from '../../components/Touchable';
import { NOTEBOOK_COLORS, paletteColor } from '../../domain/colors';
import { useWords } from '../../hooks/runtime';
import { useAppTheme } from '../../hooks/theme';
import { radius, space } from '../../theme/tokens';

interface Props {
  value: string;
  onChange: (color: string) => void;
}

export function ColorSwatches({ value, onChange }: Props): ReactNode {
  const { t } = useWords();
  const { scheme } = useAppTheme();
  return (
    <View role="radiogroup" aria-label={t('notebookEditor.color')} style={styles.swatches}>
      {NOTEBOOK_COLORS.map((color) => {
        const { ink, tint } = color[scheme];
        const chosen = color === paletteColor(value);
        return (
          <Touchable
            key={color.name}
            role="radio"
            aria-checked={chosen}
            aria-label={t(`colors.${color.name}`)}
            onPress={() => onChange(color.light.ink)}
            style={[styles.swatch, { backgroundColor: tint, borderColor: chosen ? ink : tint }]}
          >
            <View style={[styles.dot, { backgroundColor: ink }]}>
              {chosen && <Icon name="check" size={20} color={tint} />}
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

const centered = { alignItems: 'center', justifyContent: 'center' } as const;

const styles = StyleSheet.create({
  swatches: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm },
  swatch: {
    ...centered,
    flexGrow: 1,
    flexBasis: '21%',
    height: 52,
    borderWidth: 2,
    borderRadius: radius.md,
  },
  dot: { ...centered, width: 28, height: 28, borderRadius: radius.round },
});
