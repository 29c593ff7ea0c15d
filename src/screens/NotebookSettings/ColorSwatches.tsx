import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon } from '../../components/controls/Icon';
import { Touchable } from '../../components/controls/Touchable';
import { findPaletteColor, NOTEBOOK_COLORS } from '../../domain/colors';
import { useAppTheme } from '../../hooks/theme';
import { useTranslator } from '../../hooks/translator';
import { radius, space } from '../../theme/tokens';

interface Props {
  value: string;
  onChange: (color: string) => void;
}

export function ColorSwatches({ value, onChange }: Props): ReactNode {
  const { t } = useTranslator();
  const { scheme } = useAppTheme();
  return (
    <View role="radiogroup" aria-label={t('notebookEditor.color')} style={styles.swatches}>
      {NOTEBOOK_COLORS.map((color) => {
        const { ink, tint } = color[scheme];
        const chosen = color === findPaletteColor(value);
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
    borderRadius: radius.field,
  },
  dot: { ...centered, width: 28, height: 28, borderRadius: radius.pill },
});
