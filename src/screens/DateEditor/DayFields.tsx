import { useState, type ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { IconButton } from '../../components/Button';
import { SelectField } from '../../components/SelectField';
import { Text } from '../../components/Text';
import { ErrorText, TextField } from '../../components/TextField';
import { instantOf, yearOf } from '../../domain/day';
import { parseRecurrence } from '../../domain/forms/dateForm';
import { dayInYear } from '../../domain/occurrence';
import { isBlank } from '../../domain/text';
import { useRuntime, useToday, useWords } from '../../hooks/runtime';
import { useAppTheme } from '../../hooks/theme';
import { space } from '../../theme/tokens';
import type { DateEditorState } from './useDateEditor';

const MONTHS = Array.from({ length: 12 }, (_, index) => index + 1);

interface Props {
  editor: DateEditorState;
  autoFocus: boolean;
}

export function DayFields({ editor: { draft, change, errorOf }, autoFocus }: Props): ReactNode {
  const { Picker } = useRuntime().services;
  const { t, format } = useWords();
  const { colors } = useAppTheme();
  const { fontScale } = useWindowDimensions();
  const today = useToday();
  const [picking, setPicking] = useState(false);
  const [typingYear, setTypingYear] = useState(false);

  const recurrence = parseRecurrence(draft, today).values;
  const impliedYear = isBlank(draft.year) && !typingYear ? recurrence?.year : null;
  const pickerDay = recurrence ? dayInYear(recurrence, recurrence.year ?? yearOf(today)) : today;

  const pick = (picked: Date): void => {
    const year = picked.getFullYear();
    // The picker always has a year. On a yearly date, this year or next only means "the coming one".
    const onlyTheDay =
      draft.repeatsYearly && isBlank(draft.year) && [0, 1].includes(year - yearOf(today));
    setPicking(false);
    change({
      day: String(picked.getDate()),
      month: picked.getMonth() + 1,
      year: onlyTheDay ? '' : format.yearDigits(year),
    });
  };

  return (
    <View>
      <View style={styles.fields}>
        <View style={{ width: 68 * fontScale }}>
          <TextField
            label={t('dateEditor.day')}
            value={draft.day}
            onChangeText={(day) => change({ day })}
            invalid={errorOf('day') !== undefined}
            inputMode="numeric"
            autoFocus={autoFocus}
          />
        </View>
        <View style={[styles.grow, styles.month]}>
          <SelectField
            label={t('dateEditor.month')}
            options={MONTHS}
            value={draft.month}
            labelOf={format.monthName}
            onChange={(month) => change({ month })}
            invalid={errorOf('month') !== undefined}
          />
        </View>
        <View style={[styles.grow, styles.year, { flexBasis: 132 * fontScale }]}>
          <View style={styles.fill}>
            <TextField
              label={t('dateEditor.year')}
              aria-label={t('dateEditor.optionalYear')}
              value={impliedYear ? format.yearDigits(impliedYear) : draft.year}
              onChangeText={(year) => {
                setTypingYear(true);
                change({ year });
              }}
              onBlur={() => setTypingYear(false)}
              invalid={errorOf('year') !== undefined}
              inputMode="numeric"
            />
          </View>
          <IconButton
            icon="calendar-month-outline"
            color={colors.primary}
            label={t('dateEditor.calendar')}
            onPress={() => setPicking(true)}
          />
        </View>
      </View>
      <ErrorText error={errorOf('day')} />
      <ErrorText error={errorOf('month')} />
      <ErrorText error={errorOf('year')} />
      {draft.repeatsYearly && isBlank(draft.year) && (
        <Text variant="bodySmall" muted style={styles.hint}>
          {t('dateEditor.yearHint')}
        </Text>
      )}
      {picking && (
        <Picker
          mode="date"
          title={t('dateEditor.calendar')}
          value={instantOf(pickerDay)}
          onPick={pick}
          onDismiss={() => setPicking(false)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  fields: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm },
  grow: { flexGrow: 1, flexShrink: 1 },
  month: { minWidth: 132 },
  fill: { flex: 1 },
  year: { flexDirection: 'row', alignItems: 'center' },
  hint: { padding: space.xs, paddingBottom: 0 },
});
