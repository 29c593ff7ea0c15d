import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button, type Action } from '../../components/controls/Button';
import { Panel } from '../../components/controls/Panel';
import { Row } from '../../components/controls/Row';
import { Text } from '../../components/controls/Text';
import { buildSentences, type Sentence } from '../../domain/ideas/sentences';
import { findBlockers } from '../../domain/reader/blocking';
import type { ReadableNote } from '../../domain/reader/types';
import type { Note } from '../../domain/records';
import { useAppTheme } from '../../hooks/theme';
import { useTranslator } from '../../hooks/translator';
import type { NoteEditor } from '../../hooks/useNoteEditor';
import { getIdeaWording } from '../../i18n/ideas/wording';
import { LARGE_FONT_SCALE, space } from '../../theme/tokens';
import { SubjectFields } from './SubjectFields';

interface Props {
  editor: NoteEditor;
  note: ReadableNote;
  notes: readonly Note[];
}

function MarkedSentence({
  text,
  subject,
  subjectIndex,
  color,
}: Sentence & { color: string }): ReactNode {
  return (
    <>
      {text.slice(0, subjectIndex)}
      <Text variant="label" color={color} style={styles.subject}>
        {subject}
      </Text>
      {text.slice(subjectIndex + subject.length)}
    </>
  );
}

/** The idea that a Loves note gives, or the reason why it gives none. */
export function IdeaPreview({ editor, note, notes }: Props): ReactNode {
  const { t, language } = useTranslator();
  const { tones, fontScale } = useAppTheme();
  const [isChanging, setChanging] = useState(false);
  const { draft, change, notebook, getError } = editor;
  const [sentence] = buildSentences(note, { notebook, notes, wording: getIdeaWording(language) });

  const [blocker] = findBlockers(note, notes, notebook.name);
  const blockedReason = blocker && t('noteEditor.noIdea.blocked', { title: blocker.title });
  const reason = draft.givesIdeas ? blockedReason : t('noteEditor.noIdea.switchedOff');
  const tone = reason ? tones.neutral : tones.accent;
  const action: Action = draft.givesIdeas
    ? {
        label: t(isChanging ? 'noteEditor.doneChanging' : 'common.change'),
        onPress: () => setChanging(!isChanging),
      }
    : { label: t('noteEditor.useAgain'), onPress: () => change({ givesIdeas: true }) };

  return (
    <>
      <Panel tone={tone} style={[styles.card, fontScale < LARGE_FONT_SCALE && styles.oneRow]}>
        <View style={styles.sentence}>
          <Row
            icon={reason ? 'lightbulb-off-outline' : 'lightbulb-on-outline'}
            color={tone.ink}
            title={reason ?? <MarkedSentence {...sentence} color={tone.ink} />}
          />
        </View>
        <Button {...action} color={tone.ink} />
      </Panel>
      {(isChanging || getError('subject')) && <SubjectFields editor={editor} note={note} />}
    </>
  );
}

const styles = StyleSheet.create({
  card: { paddingVertical: space.xxs, paddingRight: space.xs },
  oneRow: { flexDirection: 'row', alignItems: 'center' },
  sentence: { flexGrow: 1, flexShrink: 1, marginRight: -space.md },
  subject: { textDecorationLine: 'underline' },
});
