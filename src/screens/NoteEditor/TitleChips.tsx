import type { ReactNode } from 'react';
import { Chip, ChipGroup } from '../../components/controls/Chip';
import type { NoteDraft } from '../../domain/forms/noteForm';
import { NOTE_QUESTIONS, QUESTION_CATEGORY, type Category } from '../../domain/questions';
import type { Notebook } from '../../domain/records';
import { useTranslator } from '../../hooks/translator';

/** Titles that answer no question, with their categories. */
const EXTRA_TITLES = [
  ['drink', 'food'],
  ['place', 'food'],
  ['pastime', 'habits'],
  ['trousers', 'sizes'],
  ['needsMe', 'fears'],
  ['wish', 'small'],
] as const;

/** Offered while no category has been picked. */
const GENERAL_KEYS: readonly string[] = [
  'allergies',
  'favourite_food',
  'shoe_size',
  'favourite_flower',
  'wish',
];

interface Props {
  category: Category | null;
  notebook: Notebook;
  onPick: (changes: Partial<NoteDraft>) => void;
}

export function TitleChips({ category, notebook, onPick }: Props): ReactNode {
  const { t, getQuestion } = useTranslator();
  const chips = [
    ...NOTE_QUESTIONS.map((key) => ({
      key,
      title: getQuestion(key, notebook).title,
      category: QUESTION_CATEGORY[key],
      questionKey: key,
    })),
    ...EXTRA_TITLES.map(([key, ownCategory]) => ({
      key,
      title: t(`noteEditor.titles.${key}`),
      category: ownCategory,
      questionKey: null,
    })),
  ].filter((chip) => (category ? chip.category === category : GENERAL_KEYS.includes(chip.key)));

  return (
    <ChipGroup role="group" aria-label={t('noteEditor.suggestions')}>
      {chips.map(({ key, ...changes }) => (
        <Chip key={key} label={changes.title} onPress={() => onPick(changes)} />
      ))}
    </ChipGroup>
  );
}
