import { useNavigation } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
import { Animated, StyleSheet, View } from 'react-native';
import { Button } from '../../components/controls/Button';
import { playLightHaptic } from '../../components/controls/haptics';
import { IconLine } from '../../components/controls/IconLine';
import { Panel } from '../../components/controls/Panel';
import { Quote } from '../../components/controls/Quote';
import { Row } from '../../components/controls/Row';
import { Text } from '../../components/controls/Text';
import { Touchable } from '../../components/controls/Touchable';
import { quoteNote } from '../../domain/notes';
import { getSubject } from '../../domain/reader/subject';
import type { Notebook, WeeklyIdea } from '../../domain/records';
import { containsPhrase } from '../../domain/text';
import { useAnimatedNumber } from '../../hooks/motion';
import { useRecord } from '../../hooks/records';
import { useActions, useAppState } from '../../hooks/runtime';
import { useAppTheme } from '../../hooks/theme';
import { useTranslator } from '../../hooks/translator';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { areIdeasPaused, selectWeekIdea } from '../../store/selectors';
import { space, TOUCH_TARGET } from '../../theme/tokens';
import { IdeaMenu } from './IdeaMenu';
import { NoIdeaYet } from './NoIdeaYet';
import { NudgeOffer } from './NudgeOffer';

interface IdeaProps {
  idea: WeeklyIdea;
  notebook: Notebook;
}

function IdeaSentence({ text, fadesIn }: { text: string; fadesIn?: boolean }): ReactNode {
  const { ink } = useAppTheme().tones.accent;
  const opacity = useAnimatedNumber(1, fadesIn ? 0 : 1);
  useAnnouncement(fadesIn && text);
  return (
    <Animated.View style={{ opacity }}>
      <Text variant="heading" color={ink}>
        {text}
      </Text>
    </Animated.View>
  );
}

function ShownIdea({ idea, notebook, onDone }: IdeaProps & { onDone: () => void }): ReactNode {
  const navigation = useNavigation();
  const { t } = useTranslator();
  const { ink } = useAppTheme().tones.accent;
  const { showAnotherIdea } = useActions();
  const note = useRecord('notes', idea.sourceNoteId);
  const [initialText] = useState(idea.text);
  // A done idea is frozen, so its note may since have been edited into another subject.
  const isNoteUnchanged =
    !idea.done || (note && containsPhrase(idea.subject, getSubject(note, notebook.name).text));

  return (
    <>
      <View aria-live="polite">
        <IdeaSentence key={idea.text} text={idea.text} fadesIn={idea.text !== initialText} />
      </View>
      {note && isNoteUnchanged && (
        <Touchable
          style={styles.source}
          onPress={() =>
            navigation.navigate('NoteEditor', { notebookId: note.notebookId, noteId: note.id })
          }
        >
          <Quote color={ink} maxLines={4}>
            {quoteNote(note)}
          </Quote>
        </Touchable>
      )}
      {/* Plain text replaces the buttons, so the second tap of a double tap hits no control. */}
      <View aria-live="polite" style={styles.buttons}>
        {idea.done ? (
          <IconLine icon="check-circle" color={ink}>
            {t('idea.finished')}
          </IconLine>
        ) : (
          <>
            <Button filled icon="check" label={t('idea.done')} onPress={onDone} />
            <Button
              icon="refresh"
              color={ink}
              label={t('idea.another')}
              onPress={() => showAnotherIdea(notebook)}
            />
          </>
        )}
      </View>
    </>
  );
}

function SkippedIdea({ idea }: Pick<IdeaProps, 'idea'>): ReactNode {
  const { t } = useTranslator();
  const { ink } = useAppTheme().tones.accent;
  const { setIdeaStatus } = useActions();
  return (
    <>
      <IdeaSentence text={t('idea.skipped')} />
      <Button
        icon="undo"
        color={ink}
        label={t('idea.showAgain')}
        onPress={() => setIdeaStatus(idea, 'open')}
        style={styles.showAgain}
      />
    </>
  );
}

export function IdeaCard({ notebook }: Pick<IdeaProps, 'notebook'>): ReactNode {
  const { t } = useTranslator();
  const tone = useAppTheme().tones.accent;
  const { setIdeaStatus, changeSettings } = useActions();
  const idea = useAppState((state) => selectWeekIdea(state, notebook.id));
  const mayOfferNudge = useAppState(
    ({ data }) => !data.settings.nudgeOffered && !data.settings.weeklyNudge,
  );
  const [isOfferingNudge, setOfferingNudge] = useState(false);

  if (useAppState(areIdeasPaused)) {
    return (
      <Panel tone={tone}>
        <Row
          icon="lightbulb-off-outline"
          color={tone.ink}
          title={t('idea.paused')}
          subtitle={t('idea.pausedHint')}
        />
      </Panel>
    );
  }

  const markDone = (doneIdea: WeeklyIdea): void => {
    playLightHaptic();
    setIdeaStatus(doneIdea, 'done');
    changeSettings({ nudgeOffered: true });
    if (mayOfferNudge) setOfferingNudge(true);
  };

  return (
    <>
      <Panel tone={tone} style={styles.card}>
        <View style={styles.heading}>
          <Text color={tone.ink} role="heading" aria-level={2} style={styles.headingText}>
            {t('idea.heading')}
          </Text>
          {idea && !idea.dismissed && <IdeaMenu idea={idea} notebook={notebook} />}
        </View>
        {!idea && <NoIdeaYet notebook={notebook} />}
        {idea &&
          (idea.dismissed ? (
            <SkippedIdea idea={idea} />
          ) : (
            <ShownIdea idea={idea} notebook={notebook} onDone={() => markDone(idea)} />
          ))}
      </Panel>
      {isOfferingNudge && <NudgeOffer onClose={() => setOfferingNudge(false)} />}
    </>
  );
}

const styles = StyleSheet.create({
  card: { padding: space.lg, paddingTop: space.xxs },
  heading: {
    minHeight: TOUCH_TARGET,
    flexDirection: 'row',
    alignItems: 'center',
    marginRight: -10,
    marginBottom: -6,
    zIndex: 1,
  },
  headingText: { flex: 1 },
  source: {
    minHeight: TOUCH_TARGET,
    justifyContent: 'center',
    marginTop: -space.xs,
    paddingVertical: space.sm,
  },
  buttons: {
    minHeight: TOUCH_TARGET,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    alignContent: 'center',
    gap: space.xs,
  },
  showAgain: { alignSelf: 'flex-start', marginLeft: -space.md, marginBottom: -space.sm },
});
