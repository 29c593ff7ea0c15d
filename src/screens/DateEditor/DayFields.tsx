import { useState, type ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { IconButton } from '../../components/controls/Button';
import { ErrorText } from '../../components/controls/ErrorText';
import { SelectField } from '../../components/controls/SelectField';
import { Text } from '../../components/controls/Text';
import { TextField } from '../../components/controls/TextField';
import { getInstant, getLocalDay } from '../../domain/day';
import { applyCalendarDay, getCalendarDay } from '../../domain/forms/dateDraft';
import { parseRecurrence } from '../../domain/forms/dateForm';
import { isBlank } from '../../domain/text';
import { useRuntime, useToday } from '../../hooks/runtime';
import { useAppTheme } from '../../hooks/theme';
import { useTranslator } from '../../hooks/translator';
import { space } from '../../theme/tokens';
import type { DateEditorState } from './useDateEditor';

const MONTHS = Array.from({ length: 12 }, (_, index) => index + 1);

interface Props {
  editor: DateEditorState;
  autoFocus: boolean;
}

export function DayFields({ editor: { draft, change, getError }, autoFocus }: Props): ReactNode {
  const { Picker } = useRuntime().services;
  const { t, format } = useTranslator();
  const { colors } = useAppTheme();
  const { fontScale } = useWindowDimensions();
  const today = useToday();
  const [picking, setPicking] = useState(false);
  const [typingYear, setTypingYear] = useState(false);

  const recurrence = parseRecurrence(draft, today).values;
  const impliedYear = isBlank(draft.year) && !typingYear ? recurrence?.year : null;
  const pickDay = (picked: Date): void => {
    setPicking(false);
    change(applyCalendarDay(draft, getLocalDay(picked), today, format.yearDigits));
  };

  return (
    <View>
      <View style={styles.fields}>
        <View style={{ width: 68 * fontScale }}>
          <TextField
            label={t('dateEditor.day')}
            value={draft.day}
            onChangeText={(day) => change({ day })}
            invalid={getError('day') !== undefined}
            inputMode="numeric"
            autoFocus={autoFocus}
          />
        </View>
        <View style={[styles.grow, styles.month]}>
          <SelectField
            label={t('dateEditor.month')}
            options={MONTHS}
            value={draft.month}
            getLabel={format.monthName}
            onChange={(month) => change({ month })}
            invalid={getError('month') !== undefined}
          />
        </View>
        <View style={[styles.grow, styles.year, { flexBasis: 124 * fontScale }]}>
          <View style={styles.fill}>
            <TextField
              label={t('dateEditor.year')}
              aria-label={t('dateEditor.optionalYear')}
              value={impliedYear ? format.yearDigits(impliedYear) : draft.year}
              onChangeText={(year) => {
                setTypingYear(true);
                change({ year, countsYears: true });
              }}
              onBlur={() => setTypingYear(false)}
              invalid={getError('year') !== undefined}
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
      <ErrorText error={getError('day')} />
      <ErrorText error={getError('month')} />
      <ErrorText error={getError('year')} />
      {draft.repeatsYearly && isBlank(draft.year) && (
        <Text variant="caption" muted style={styles.hint}>
          {t('dateEditor.yearHint')}
        </Text>
      )}
      {picking && (
        <Picker
          mode="date"
          title={t('dateEditor.calendar')}
          value={getInstant(getCalendarDay(draft, today))}
          onPick={pickDay}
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
