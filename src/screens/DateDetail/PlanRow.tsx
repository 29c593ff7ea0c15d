import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { Row } from '../../components/controls/Row';
import { Text } from '../../components/controls/Text';
import { getPlanLook } from '../../components/dates/dateIcons';
import type { ImportantDate } from '../../domain/records';
import type { StepStatus } from '../../domain/surprisePlan';
import { useSurprisePlan } from '../../hooks/records';
import { useToday } from '../../hooks/runtime';
import { useAppTheme } from '../../hooks/theme';
import { useTranslator } from '../../hooks/translator';
import { formatDayWithOptionalYear, joinWithDots } from '../../i18n/phrases';

function NextStep({ step, dueDay, overdue }: StepStatus): ReactNode {
  const translator = useTranslator();
  const today = useToday();
  const { colors } = useAppTheme();
  const { t } = translator;
  return (
    <>
      {joinWithDots(
        t('plan.next', { text: step.text }),
        dueDay && formatDayWithOptionalYear(translator, dueDay, today),
      )}
      {overdue && (
        <>
          {' · '}
          <Text variant="labelSmall" color={colors.error}>
            {t('plan.overdue')}
          </Text>
        </>
      )}
    </>
  );
}

export function PlanRow({ date }: { date: ImportantDate }): ReactNode {
  const navigation = useNavigation();
  const { t } = useTranslator();
  const { colors } = useAppTheme();
  const { done, total, next } = useSurprisePlan(date);
  const { icon, textKey } = getPlanLook(date);

  return (
    <Row
      chevron
      icon={icon}
      iconColor={total > 0 && !next ? colors.primary : undefined}
      title={t(`${textKey}.title`)}
      subtitle={next ? <NextStep {...next} /> : t(total > 0 ? 'plan.ready' : `${textKey}.start`)}
      detail={total > 0 && <Text muted>{`${done}/${total}`}</Text>}
      onPress={() => navigation.navigate('PlanEditor', { dateId: date.id })}
    />
  );
}
