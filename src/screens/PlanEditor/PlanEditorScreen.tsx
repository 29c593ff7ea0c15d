import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { GroupSlice, Panel } from '../../components/Panel';
import { PlanProgress } from '../../components/PlanProgress';
import { Row } from '../../components/Row';
import { dateScreen, type ParamsOf } from '../../components/screen/recordScreens';
import { blocksBody, Screen } from '../../components/screen/Screen';
import { comingDay } from '../../domain/occurrence';
import type { ImportantDate } from '../../domain/records';
import { useSurprisePlan } from '../../hooks/records';
import { useActions, useToday, useWords } from '../../hooks/runtime';
import { useAppTheme } from '../../hooks/theme';
import { dotted } from '../../i18n/phrases';
import { space } from '../../theme/tokens';
import { ReorderableList } from './ReorderableList';
import { StepRow } from './StepRow';

function PlanEditor({ date }: { date: ImportantDate }): ReactNode {
  const navigation = useNavigation();
  const { t, format } = useWords();
  const { colors } = useAppTheme();
  const { moveStep } = useActions();
  const plan = useSurprisePlan(date);
  const day = format.day(comingDay(date, useToday()), 'dayAndMonth');
  const { total } = plan;
  const addStep = (): void => navigation.navigate('StepEditor', { dateId: date.id });

  return (
    <Screen title={t('plan.title')}>
      {total === 0 ? (
        <ScrollView {...blocksBody}>
          <EmptyState icon="party-popper" title={t('plan.start')} body={t('plan.emptyBody')}>
            <Button filled icon="plus" label={t('plan.add')} onPress={addStep} />
          </EmptyState>
        </ScrollView>
      ) : (
        <ReorderableList
          items={plan.steps}
          keyOf={({ step }) => step.id}
          onMove={(from, to) => moveStep(date.id, from, to)}
          header={
            <Panel style={styles.progress}>
              <PlanProgress title={dotted(date.title, day)} plan={plan} />
            </Panel>
          }
          renderRow={(status, index, dragHandle) => (
            <GroupSlice index={index} count={total + 1}>
              <StepRow {...status} index={index} count={total} dragHandle={dragHandle} />
            </GroupSlice>
          )}
          footer={
            <GroupSlice index={total} count={total + 1}>
              <Row icon="plus" color={colors.primary} title={t('plan.add')} onPress={addStep} />
            </GroupSlice>
          }
        />
      )}
    </Screen>
  );
}

export const PlanEditorScreen = dateScreen<ParamsOf<'PlanEditor'>>(PlanEditor);

const styles = StyleSheet.create({ progress: { padding: space.screen, marginBottom: space.md } });
