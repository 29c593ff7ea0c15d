import { useNavigation } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
import { MenuButton, OptionsSheet } from '../../components/OptionsSheet';
import { upcomingOf } from '../../domain/occurrence';
import type { Notebook, WeeklyIdea } from '../../domain/records';
import { useChildren } from '../../hooks/records';
import { useActions, useToday, useWords } from '../../hooks/runtime';
import { useAppTheme } from '../../hooks/theme';

export function IdeaMenu({ idea, notebook }: { idea: WeeklyIdea; notebook: Notebook }): ReactNode {
  const navigation = useNavigation();
  const { t, format } = useWords();
  const { tones } = useAppTheme();
  const { saveIdeaAsGift, stopUsingNote, markIdea } = useActions();
  const upcoming = upcomingOf(useChildren('dates', notebook.id), useToday());
  const [choosingDate, setChoosingDate] = useState(false);

  const saveAsGift = (): void => {
    const [first, second] = upcoming;
    if (second) setChoosingDate(true);
    else if (first) saveIdeaAsGift(idea, first.date);
    else navigation.navigate('DateEditor', { notebookId: notebook.id });
  };

  return (
    <>
      <MenuButton
        icon="dots-horizontal"
        color={tones.accent.ink}
        label={t('idea.options')}
        title={t('idea.heading')}
        options={[
          {
            label: t('idea.saveAsGift'),
            hint: upcoming.length === 0 ? t('idea.needsDate', { name: notebook.name }) : undefined,
            icon: 'gift-outline',
            onPress: saveAsGift,
          },
          {
            label: t('idea.stopUsing'),
            icon: 'lightbulb-off-outline',
            onPress: () => stopUsingNote(idea.sourceNoteId),
          },
          {
            label: t('idea.skip'),
            icon: 'skip-next-outline',
            onPress: () => markIdea(idea.id, { dismissed: true }),
          },
        ]}
      />
      {choosingDate && (
        <OptionsSheet
          title={t('idea.whichDate')}
          onClose={() => setChoosingDate(false)}
          options={upcoming.map(({ date, day }) => ({
            label: date.title,
            hint: format.day(day, 'long'),
            onPress: () => saveIdeaAsGift(idea, date),
          }))}
        />
      )}
    </>
  );
}
