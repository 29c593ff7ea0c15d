import type { ReactNode } from 'react';
import { Choices } from '../../components/Choices';
import type { NoteValues } from '../../domain/forms/noteForm';
import { QUESTION_CATEGORY, QUESTION_KEYS } from '../../domain/questions';
import { useWords } from '../../hooks/runtime';

/** Offered after the titles of the category's questions. */
const MORE_TITLES = {
  food: ['drink', 'place'],
  habits: ['pastime'],
  sizes: ['trousers'],
  dates: [],
  fears: ['needsMe'],
  small: ['wish'],
} as const;

interface Props extends Pick<NoteValues, 'category' | 'title'> {
  onPick: (choice: Pick<NoteValues, 'title' | 'questionKey'>) => void;
}

export function TitleChips({ category, title, onPick }: Props): ReactNode {
  const { t, question } = useWords();
  const keys = QUESTION_KEYS.filter((key) => QUESTION_CATEGORY[key] === category);
  const keyByTitle = new Map(keys.map((key) => [question(key, '').title, key]));
  const moreTitles = MORE_TITLES[category].map((name) => t(`noteEditor.titles.${name}`));

  return (
    <Choices
      look="chips"
      label={t('noteEditor.suggestions')}
      options={[...keyByTitle.keys(), ...moreTitles]}
      value={title}
      labelOf={(option) => option}
      onChange={(option) => onPick({ title: option, questionKey: keyByTitle.get(option) ?? null })}
    />
  );
}
