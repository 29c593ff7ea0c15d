import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Panel } from '../../components/Panel';
import { PlanProgress } from '../../components/PlanProgress';
import { Row } from '../../components/Row';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import type { ImportantDate } from '../../domain/records';
import { useSurprisePlan } from '../../hooks/records';
import { useToday, useWords } from '../../hooks/runtime';
import { dotted, formatDayWithOptionalYear } from '../../i18n/phrases';
import { space } from '../../theme/tokens';

export function PlanCard({ date }: { date: ImportantDate }): ReactNode {
  const navigation = useNavigation();
  const words = useWords();
  const today = useToday();
  const { t } = words;
  const plan = useSurprisePlan(date);
  const { next } = plan;
  const open = (): void => navigation.navigate('PlanEditor', { dateId: date.id });

  return (
    <Panel>
      {plan.total === 0 ? (
        <Row
          bold
          chevron
          icon="party-popper"
          title={t('plan.title')}
          subtitle={t('plan.start')}
          onPress={open}
        />
      ) : (
        <Touchable onPress={open} style={styles.card}>
          <PlanProgress chevron title={t('plan.title')} plan={plan} />
          <Text muted>
            {next
              ? dotted(
                  t('plan.next', { text: next.step.text }),
                  next.dueDay && formatDayWithOptionalYear(words, next.dueDay, today),
                  next.overdue && t('plan.overdue'),
                )
              : t('plan.ready')}
          </Text>
        </Touchable>
      )}
    </Panel>
  );
}

const styles = StyleSheet.create({
  card: { gap: space.sm, paddingHorizontal: space.screen, paddingVertical: 14 },
});
