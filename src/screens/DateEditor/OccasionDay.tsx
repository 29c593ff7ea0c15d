import type { ReactNode } from 'react';
import { View } from 'react-native';
import { ErrorText } from '../../components/controls/ErrorText';
import { OptionsSheet } from '../../components/controls/OptionsSheet';
import { Panel } from '../../components/controls/Panel';
import { Row } from '../../components/controls/Row';
import { Text } from '../../components/controls/Text';
import { applyObservance, followsObservance } from '../../domain/forms/dateDraft';
import { parseRecurrence } from '../../domain/forms/dateForm';
import { OBSERVANCES, type Observance } from '../../domain/occasions';
import { getComingDay, type Recurrence } from '../../domain/occurrence';
import type { Occasion } from '../../domain/records';
import { useToday } from '../../hooks/runtime';
import { useAppTheme, useNotebookTone } from '../../hooks/theme';
import { useTranslator } from '../../hooks/translator';
import { formatRecurringDay } from '../../i18n/phrases';
import type { DateEditorState } from './useDateEditor';

function toRecurrence(observance: Observance): Recurrence {
  return { month: 1, day: 1, ...observance, year: null, repeatsYearly: true };
}

export function OccasionDayRow({
  editor: { draft, notebook, getError },
  onPress,
}: {
  editor: DateEditorState;
  onPress: () => void;
}): ReactNode {
  const translator = useTranslator();
  const today = useToday();
  const { colors } = useAppTheme();
  const { ink } = useNotebookTone(notebook.color);
  const { t, format } = translator;
  const recurrence = parseRecurrence(draft, today).values;

  return (
    <View>
      <Panel>
        <Row
          icon="calendar-sync-outline"
          iconColor={ink}
          title={
            recurrence
              ? format.dayWithYear(getComingDay(recurrence, today), 'long')
              : t('dateEditor.chooseDay')
          }
          subtitle={
            recurrence &&
            t('dateEditor.everyYear', { rule: formatRecurringDay(translator, recurrence) })
          }
          detail={
            <Text variant="label" color={colors.primary}>
              {t('common.change')}
            </Text>
          }
          onPress={onPress}
        />
      </Panel>
      <ErrorText error={getError('day') && t('errors.occasionDayMissing')} />
    </View>
  );
}

interface SheetProps {
  editor: DateEditorState;
  occasion: Occasion;
  onPickFixedDay: () => void;
  onClose: () => void;
}

export function ObservanceSheet({
  editor: { draft, change },
  occasion,
  onPickFixedDay,
  onClose,
}: SheetProps): ReactNode {
  const translator = useTranslator();
  const today = useToday();
  const { t, format } = translator;
  const options = OBSERVANCES[occasion].map((observance) => ({
    label: formatRecurringDay(translator, toRecurrence(observance)),
    hint: format.dayWithYear(getComingDay(toRecurrence(observance), today), 'long'),
    selected: followsObservance(draft, observance),
    onPress: () => change(applyObservance(observance)),
  }));

  return (
    <OptionsSheet
      title={t('dateEditor.whenIs', { title: t(`occasions.${occasion}`) })}
      options={[
        ...options,
        { label: t('dateEditor.fixedDay'), selected: false, onPress: onPickFixedDay },
      ]}
      onClose={onClose}
    />
  );
}
