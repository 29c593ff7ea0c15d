import { useNavigation } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
import { Animated, StyleSheet, View } from 'react-native';
import { Button } from '../../components/Button';
import { IconLine } from '../../components/IconLine';
import { Panel } from '../../components/Panel';
import { Row } from '../../components/Row';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import type { Notebook, WeeklyIdea } from '../../domain/records';
import { unansweredIdeaQuestion } from '../../domain/score';
import { useGlide } from '../../hooks/motion';
import { useAnswers, useRecord } from '../../hooks/records';
import { useActions, useAppState, useWords } from '../../hooks/runtime';
import { useAppTheme } from '../../hooks/theme';
import { useOpenQuestion } from '../../hooks/useOpenQuestion';
import { thisWeeksIdea } from '../../store/selectors';
import { radius, space, TOUCH_TARGET } from '../../theme/tokens';
import { IdeaMenu } from './IdeaMenu';

function Headline({ text, fadeIn }: { text: string; fadeIn?: boolean }): ReactNode {
  const { ink } = useAppTheme().tones.accent;
  const opacity = useGlide(1, fadeIn ? 0 : 1);
  return (
    <Animated.View style={{ opacity }}>
      <Text variant="titleLarge" color={ink}>
        {text}
      </Text>
    </Animated.View>
  );
}

function NoIdeaYet({ notebook: { id, name } }: { notebook: Notebook }): ReactNode {
  const navigation = useNavigation();
  const { t, question } = useWords();
  const { ink } = useAppTheme().tones.accent;
  const offered = unansweredIdeaQuestion(useAnswers(id));
  const openQuestion = useOpenQuestion(id);
  const addNote = (): void =>
    navigation.navigate('NoteEditor', { notebookId: id, category: 'small' });

  return (
    <View style={styles.spaced}>
      <View>
        <Headline text={t('idea.empty')} />
        <Text color={ink}>{t('idea.emptyHint', { name })}</Text>
      </View>
      {offered && (
        <Panel>
          <Row
            chevron
            icon="comment-question-outline"
            title={question(offered, name).prompt}
            onPress={() => openQuestion(offered)}
          />
        </Panel>
      )}
      <View style={styles.buttons}>
        <Button filled icon="plus" label={t('idea.addNote')} onPress={addNote} />
      </View>
    </View>
  );
}

function OpenIdea({ idea }: { idea: WeeklyIdea }): ReactNode {
  const navigation = useNavigation();
  const { t } = useWords();
  const { ink } = useAppTheme().tones.accent;
  const { markIdea, showAnotherIdea } = useActions();
  const note = useRecord('notes', idea.sourceNoteId);
  const [firstText] = useState(idea.text);
  const { id, notebookId, text } = idea;

  return (
    <>
      <View aria-live="polite">
        <Headline key={text} text={text} fadeIn={text !== firstText} />
      </View>
      {note && (
        <Touchable
          style={styles.source}
          onPress={() =>
            navigation.navigate('NoteEditor', {
              notebookId,
              noteId: note.id,
              category: note.category,
            })
          }
        >
          <Text color={ink} style={styles.link}>
            {t('idea.source', { title: note.title })}
          </Text>
        </Touchable>
      )}
      <View style={styles.buttons}>
        <Button
          filled
          icon="check"
          label={t('idea.done')}
          onPress={() => markIdea(id, { done: true })}
        />
        <Button
          icon="refresh"
          color={ink}
          label={t('idea.another')}
          onPress={() => showAnotherIdea(notebookId)}
        />
      </View>
    </>
  );
}

function ClosedIdea({ idea: { id, text, done } }: { idea: WeeklyIdea }): ReactNode {
  const { t } = useWords();
  const { ink } = useAppTheme().tones.accent;
  const { markIdea } = useActions();
  return (
    <>
      <Headline text={t(done ? 'idea.finished' : 'idea.skipped')} />
      {done && <Text color={ink}>{text}</Text>}
      <View style={[styles.buttons, styles.flush]}>
        <Button
          icon="undo"
          color={ink}
          label={t(done ? 'idea.notDone' : 'idea.showAgain')}
          onPress={() => markIdea(id, { done: false, dismissed: false })}
        />
      </View>
    </>
  );
}

export function IdeaCard({ notebook }: { notebook: Notebook }): ReactNode {
  const { t } = useWords();
  const tone = useAppTheme().tones.accent;
  const idea = useAppState((state) => thisWeeksIdea(state, notebook.id));
  const isOpen = idea !== undefined && !idea.done && !idea.dismissed;

  return (
    <Panel tone={tone} style={styles.card}>
      <View style={styles.heading}>
        <IconLine icon="lightbulb-on-outline" color={tone.ink}>
          {t('idea.heading')}
        </IconLine>
        {isOpen && <IdeaMenu idea={idea} notebook={notebook} />}
      </View>
      {!idea && <NoIdeaYet notebook={notebook} />}
      {idea && (isOpen ? <OpenIdea idea={idea} /> : <ClosedIdea idea={idea} />)}
    </Panel>
  );
}

const styles = StyleSheet.create({
  card: { padding: space.screen, paddingTop: space.xs },
  heading: {
    minHeight: TOUCH_TARGET,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    marginRight: -10,
  },
  spaced: { gap: space.md },
  source: {
    minHeight: TOUCH_TARGET,
    justifyContent: 'center',
    marginTop: -space.xs,
    paddingVertical: space.sm,
    borderRadius: radius.sm,
  },
  link: { textDecorationLine: 'underline' },
  buttons: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm },
  flush: { marginLeft: -space.md, marginBottom: -space.sm },
});
