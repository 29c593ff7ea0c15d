import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { CheckRow } from '../../components/controls/CheckRow';
import { playLightHaptic } from '../../components/controls/haptics';
import type { Option } from '../../components/controls/OptionsSheet';
import { RowMenu } from '../../components/controls/RowMenu';
import { Text } from '../../components/controls/Text';
import type { ImportantDate } from '../../domain/records';
import type { StepStatus } from '../../domain/surprisePlan';
import { getTickDay, GRACE_DAYS } from '../../domain/ticks';
import { useActions, useToday } from '../../hooks/runtime';
import { useAppTheme } from '../../hooks/theme';
import { useTranslator } from '../../hooks/translator';
import { formatDayWithOptionalYear, joinWithDots } from '../../i18n/phrases';

interface Props {
  status: StepStatus;
  date: ImportantDate;
  index: number;
  count: number;
  dragHandle: ReactNode;
}

export function StepRow({ status, date, index, count, dragHandle }: Props): ReactNode {
  const navigation = useNavigation();
  const translator = useTranslator();
  const today = useToday();
  const { colors } = useAppTheme();
  const { setStepDone, moveStep, deleteStep } = useActions();
  const { t, format } = translator;
  const { step, done, dueDay, overdue } = status;
  const tickDay = getTickDay(date, today, GRACE_DAYS.step);
  const isDoneForPastDay = !done && step.doneFor === tickDay;

  const options: Option[] = [
    {
      label: t('common.edit'),
      hint: t('plan.editHint'),
      icon: 'pencil-outline',
      onPress: () =>
        navigation.navigate('StepEditor', { dateId: date.id, stepId: step.id }, { pop: true }),
    },
  ];
  if (index > 0)
    options.push({
      label: t('plan.moveUp'),
      icon: 'arrow-up',
      onPress: () => moveStep(date.id, index, index - 1),
    });
  if (index < count - 1)
    options.push({
      label: t('plan.moveDown'),
      icon: 'arrow-down',
      onPress: () => moveStep(date.id, index, index + 1),
    });

  const dueText =
    dueDay &&
    joinWithDots(
      overdue && t('plan.overdue'),
      step.daysBefore ? t('plan.daysBefore', { count: step.daysBefore }) : t('reminders.onDay'),
      formatDayWithOptionalYear(translator, dueDay, today),
    );
  const subtitle = isDoneForPastDay ? t('plan.doneFor', { day: format.fullDay(tickDay) }) : dueText;

  return (
    <CheckRow
      text={step.text}
      checked={done || isDoneForPastDay}
      isMuted={isDoneForPastDay}
      onChange={(checked) => {
        if (checked) playLightHaptic();
        setStepDone(step.id, checked, date);
      }}
      trailing={
        <>
          <RowMenu text={step.text} options={options} onDelete={() => deleteStep(step.id)} />
          {dragHandle}
        </>
      }
    >
      {subtitle !== null && (
        <Text muted color={overdue ? colors.error : undefined}>
          {subtitle}
        </Text>
      )}
    </CheckRow>
  );
}
