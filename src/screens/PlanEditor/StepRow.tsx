import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { CheckRow } from '../../components/CheckRow';
import { tapLightly } from '../../components/haptics';
import type { Option } from '../../components/OptionsSheet';
import { Text } from '../../components/Text';
import type { StepStatus } from '../../domain/surprisePlan';
import { useActions, useToday, useWords } from '../../hooks/runtime';
import { useAppTheme } from '../../hooks/theme';
import { dotted, formatDayWithOptionalYear } from '../../i18n/phrases';

interface Props extends StepStatus {
  index: number;
  count: number;
  dragHandle: ReactNode;
}

export function StepRow({
  step,
  done,
  dueDay,
  overdue,
  index,
  count,
  dragHandle,
}: Props): ReactNode {
  const navigation = useNavigation();
  const words = useWords();
  const today = useToday();
  const { t } = words;
  const { colors } = useAppTheme();
  const { setStepDone, moveStep, deleteStep } = useActions();
  const { id, dateId, daysBefore } = step;

  const moves: Option[] = [];
  const moveTo = (to: number) => () => moveStep(dateId, index, to);
  if (index > 0)
    moves.push({ label: t('plan.moveUp'), icon: 'arrow-up', onPress: moveTo(index - 1) });
  if (index < count - 1) {
    moves.push({ label: t('plan.moveDown'), icon: 'arrow-down', onPress: moveTo(index + 1) });
  }

  return (
    <CheckRow
      text={step.text}
      checked={done}
      onChange={(checked) => {
        if (checked) tapLightly();
        setStepDone(step, checked);
      }}
      onEdit={() => navigation.navigate('StepEditor', { dateId, stepId: id })}
      onDelete={() => deleteStep(id)}
      moreOptions={moves}
      trailing={dragHandle}
    >
      {dueDay !== null && (
        <Text muted color={overdue ? colors.error : undefined}>
          {dotted(
            overdue && t('plan.overdue'),
            daysBefore ? t('plan.daysBefore', { count: daysBefore }) : t('reminders.onDay'),
            formatDayWithOptionalYear(words, dueDay, today),
          )}
        </Text>
      )}
    </CheckRow>
  );
}
