import { useState, type ReactNode } from 'react';
import { ValueSheet } from '../../components/OptionsSheet';
import { Row } from '../../components/Row';
import type { NoteValues } from '../../domain/forms/noteForm';
import { sortedBy } from '../../domain/lists';
import { NOTE_QUESTIONS, QUESTION_CATEGORY, type QuestionKey } from '../../domain/questions';
import { useWords } from '../../hooks/runtime';

interface Props extends Pick<NoteValues, 'category' | 'questionKey'> {
  name: string;
  onChange: (questionKey: QuestionKey | null) => void;
}

export function QuestionLinkRow({ name, category, questionKey, onChange }: Props): ReactNode {
  const { t, question } = useWords();
  const [choosing, setChoosing] = useState(false);
  const labelOf = (key: QuestionKey | null): string =>
    key ? question(key, name).prompt : t('noteEditor.noQuestion');
  const ownCategoryFirst = sortedBy(NOTE_QUESTIONS, (key) =>
    Number(QUESTION_CATEGORY[key] !== category),
  );

  return (
    <>
      <Row
        chevron
        icon="comment-question-outline"
        title={t('noteEditor.question')}
        subtitle={labelOf(questionKey)}
        onPress={() => setChoosing(true)}
      />
      {choosing && (
        <ValueSheet
          label={t('noteEditor.question')}
          options={[null, ...ownCategoryFirst]}
          value={questionKey}
          labelOf={labelOf}
          onChange={onChange}
          onClose={() => setChoosing(false)}
        />
      )}
    </>
  );
}
