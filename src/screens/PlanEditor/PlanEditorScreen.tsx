import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { DiscardDialog } from '../../components/controls/DiscardDialog';
import { InlineInput } from '../../components/controls/InlineInput';
import { GroupSlice, Panel } from '../../components/controls/Panel';
import { Text } from '../../components/controls/Text';
import { getPlanLook } from '../../components/dates/dateIcons';
import { withDate, type DateProps, type ParamsOf } from '../../components/screen/recordScreens';
import { Screen } from '../../components/screen/Screen';
import { parseStepText } from '../../domain/forms/stepForm';
import { getComingDay } from '../../domain/occurrence';
import type { ImportantDate } from '../../domain/records';
import type { SurprisePlan } from '../../domain/surprisePlan';
import { isBlank } from '../../domain/text';
import { getTickDay, GRACE_DAYS } from '../../domain/ticks';
import { useSurprisePlan } from '../../hooks/records';
import { useActions, useToday } from '../../hooks/runtime';
import { useTranslator } from '../../hooks/translator';
import { useLeaveGuard } from '../../hooks/useLeaveGuard';
import { joinWithDots } from '../../i18n/phrases';
import { space } from '../../theme/tokens';
import { PlanProgress } from './PlanProgress';
import { ReorderableList } from './ReorderableList';
import { StepRow } from './StepRow';

function PlanSummary({ date, plan }: { date: ImportantDate; plan: SurprisePlan }): ReactNode {
  const { t, format } = useTranslator();
  const today = useToday();
  const comingDay = getComingDay(date, today);
  const tickDay = getTickDay(date, today, GRACE_DAYS.step);
  return (
    <Panel style={styles.summary}>
      <PlanProgress title={joinWithDots(date.title, format.fullDay(comingDay))} plan={plan} />
      {plan.total === 0 && <Text muted>{t(`${getPlanLook(date).textKey}.emptyBody`)}</Text>}
      {plan.total > 0 && tickDay !== comingDay && (
        <Text muted>{t('plan.lateTicks', { day: format.fullDay(tickDay) })}</Text>
      )}
    </Panel>
  );
}

function PlanEditor({ date }: DateProps): ReactNode {
  const { t } = useTranslator();
  const { moveStep, saveStep } = useActions();
  const plan = useSurprisePlan(date);
  const [newText, setNewText] = useState('');
  const { discardPrompt } = useLeaveGuard(!isBlank(newText));
  const { total } = plan;

  return (
    <Screen title={t(`${getPlanLook(date).textKey}.title`)}>
      <ReorderableList
        items={plan.steps}
        getKey={({ step }) => step.id}
        onMove={(fromIndex, toIndex) => moveStep(date.id, fromIndex, toIndex)}
        header={<PlanSummary date={date} plan={plan} />}
        renderRow={(status, index, dragHandle) => (
          <GroupSlice index={index} count={total + 1}>
            <StepRow
              status={status}
              date={date}
              index={index}
              count={total}
              dragHandle={dragHandle}
            />
          </GroupSlice>
        )}
        footer={
          <GroupSlice index={total} count={total + 1}>
            <InlineInput
              label={t('plan.add')}
              value={newText}
              onChangeText={setNewText}
              parse={parseStepText}
              onAdd={(text) => saveStep(date.id, undefined, { text, daysBefore: null })}
            />
          </GroupSlice>
        }
      />
      <DiscardDialog discardPrompt={discardPrompt} />
    </Screen>
  );
}

export const PlanEditorScreen = withDate<ParamsOf<'PlanEditor'>>(PlanEditor);

const styles = StyleSheet.create({
  summary: { gap: space.sm, padding: space.lg, marginBottom: space.block },
});
