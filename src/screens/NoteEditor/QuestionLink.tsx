import { useState, type ReactNode } from 'react';
import { ValueSheet } from '../../components/controls/OptionsSheet';
import { RowGroup } from '../../components/controls/Panel';
import { Row } from '../../components/controls/Row';
import { toReadableNote } from '../../domain/forms/noteForm';
import { sortByKey } from '../../domain/lists';
import { NOTE_QUESTIONS, QUESTION_CATEGORY, type QuestionKey } from '../../domain/questions';
import { suggestQuestion } from '../../domain/reader/suggestions';
import { isBlank } from '../../domain/text';
import { useAppTheme } from '../../hooks/theme';
import { useTranslator } from '../../hooks/translator';
import type { NoteEditor } from '../../hooks/useNoteEditor';

/** Only a tap here, or on a title chip, links a note to a question. Typing merely offers a link. */
export function QuestionLink({
  editor: { draft, change, notebook },
}: {
  editor: NoteEditor;
}): ReactNode {
  const { t, getQuestion } = useTranslator();
  const { colors } = useAppTheme();
  const [isChoosing, setChoosing] = useState(false);
  const suggestedKey = draft.questionKey
    ? null
    : suggestQuestion(toReadableNote(draft), notebook.name);
  const ownCategoryFirst = sortByKey(NOTE_QUESTIONS, (key) =>
    Number(QUESTION_CATEGORY[key] !== draft.category),
  );

  const getLabel = (key: QuestionKey | null): string =>
    key ? getQuestion(key, notebook).prompt : t('noteEditor.noQuestion');
  const linkQuestion = (questionKey: QuestionKey | null): void => {
    const title =
      questionKey && isBlank(draft.title) ? getQuestion(questionKey, notebook).title : draft.title;
    change({ questionKey, title });
  };

  return (
    <>
      <RowGroup>
        {suggestedKey && (
          <Row
            icon="link-variant"
            color={colors.primary}
            title={t('noteEditor.offerLink')}
            subtitle={getLabel(suggestedKey)}
            onPress={() => linkQuestion(suggestedKey)}
          />
        )}
        <Row
          chevron
          icon="comment-question-outline"
          title={t('noteEditor.question')}
          subtitle={getLabel(draft.questionKey)}
          onPress={() => setChoosing(true)}
        />
      </RowGroup>
      {isChoosing && (
        <ValueSheet
          label={t('noteEditor.question')}
          options={[null, ...ownCategoryFirst]}
          value={draft.questionKey}
          getLabel={getLabel}
          onChange={linkQuestion}
          onClose={() => setChoosing(false)}
        />
      )}
    </>
  );
}
