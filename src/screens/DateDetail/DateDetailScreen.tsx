import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { RowGroup } from '../../components/controls/Panel';
import { ReminderNotice } from '../../components/reminders/ReminderNotice';
import { FormScrollView } from '../../components/screen/FormScrollView';
import { withDate, type DateProps, type ParamsOf } from '../../components/screen/recordScreens';
import { Screen } from '../../components/screen/Screen';
import { useTranslator } from '../../hooks/translator';
import { DateCard } from './DateCard';
import { GiftIdeas } from './GiftIdeas';
import { GiftSuggestions } from './GiftSuggestions';
import { GivenBefore } from './GivenBefore';
import { PlanRow } from './PlanRow';
import { ScheduledReminders } from './ScheduledReminders';
import { Sizes } from './Sizes';

function DateDetail({ date, notebook }: DateProps): ReactNode {
  const navigation = useNavigation();
  const { t } = useTranslator();
  const editDate = (): void =>
    navigation.navigate('DateEditor', { notebookId: notebook.id, dateId: date.id }, { pop: true });

  return (
    <Screen
      title={notebook.name}
      actions={[{ icon: 'pencil-outline', label: t('dateEditor.editTitle'), onPress: editDate }]}
    >
      <FormScrollView>
        <DateCard date={date} notebook={notebook} />
        <ReminderNotice />
        {date.isGiftDay && (
          <>
            <GiftIdeas date={date} />
            <GiftSuggestions date={date} notebook={notebook} />
            <Sizes notebookId={notebook.id} />
            <GivenBefore notebook={notebook} />
          </>
        )}
        <RowGroup>
          <PlanRow date={date} />
          <ScheduledReminders date={date} />
        </RowGroup>
      </FormScrollView>
    </Screen>
  );
}

export const DateDetailScreen = withDate<ParamsOf<'DateDetail'>>(DateDetail);
