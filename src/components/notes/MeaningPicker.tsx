import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { MeaningChoice } from '../../domain/reader/types';
import { useAppTheme } from '../../hooks/theme';
import { useTranslator } from '../../hooks/translator';
import { radius, space } from '../../theme/tokens';
import { Icon } from '../controls/Icon';
import { Text } from '../controls/Text';
import { Touchable } from '../controls/Touchable';
import { MEANING_CHOICES, MEANING_LOOKS } from './meaningLooks';

interface Props {
  personName: string;
  value: MeaningChoice | null;
  onChange: (meaning: MeaningChoice) => void;
  options?: readonly MeaningChoice[];
}

export function MeaningPicker({
  personName,
  value,
  onChange,
  options = MEANING_CHOICES,
}: Props): ReactNode {
  const { t } = useTranslator();
  const { colors } = useAppTheme();
  return (
    <View
      role="radiogroup"
      aria-label={t('sorting.title', { name: personName })}
      style={[styles.track, { backgroundColor: colors.surfaceVariant }]}
    >
      {options.map((meaning) => {
        const isSelected = meaning === value;
        const ink = isSelected ? colors.onPrimary : colors.onSurfaceVariant;
        return (
          <Touchable
            key={meaning}
            role="radio"
            aria-checked={isSelected}
            onPress={() => onChange(meaning)}
            style={[styles.segment, isSelected && { backgroundColor: colors.primary }]}
          >
            <Icon name={MEANING_LOOKS[meaning].icon} size={22} color={ink} />
            <Text variant="tab" color={ink} style={styles.label}>
              {t(`meanings.${meaning}`)}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  track: { flexDirection: 'row', padding: space.xs, borderRadius: radius.field + space.xs },
  segment: {
    flex: 1,
    alignItems: 'center',
    paddingTop: space.sm,
    paddingBottom: space.xs,
    borderRadius: radius.field,
  },
  label: { textAlign: 'center' },
});
