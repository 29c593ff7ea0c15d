import type { ReactNode } from 'react';
import { Choices } from '../../components/controls/Choices';
import { Section } from '../../components/controls/Section';
import { applyObservance } from '../../domain/forms/dateDraft';
import { listOccasions } from '../../domain/occasions';
import {
  DATE_KINDS,
  OCCASIONS,
  type DateKind,
  type ImportantDate,
  type Occasion,
} from '../../domain/records';
import { normalizeText } from '../../domain/text';
import { useNotebookRecords } from '../../hooks/records';
import { useTranslator } from '../../hooks/translator';
import { formatDateKind } from '../../i18n/dateTitles';
import { TRANSLATIONS } from '../../i18n/translator';
import type { DateEditorState } from './useDateEditor';

interface Props {
  editor: DateEditorState;
  /** The stored date that is being edited. */
  date: ImportantDate | undefined;
  onPickOccasion: (occasion: Occasion) => void;
}

/** Also recognises an occasion that was typed in as an ordinary date. */
function isOccasionDate(date: ImportantDate, occasion: Occasion): boolean {
  return (
    date.occasion === occasion ||
    Object.values(TRANSLATIONS).some(
      ({ occasions }) => normalizeText(occasions[occasion]) === normalizeText(date.title),
    )
  );
}

export function KindFields({
  editor: { draft, change, notebook },
  date,
  onPickOccasion,
}: Props): ReactNode {
  const translator = useTranslator();
  const { t } = translator;
  const otherDates = useNotebookRecords('dates', notebook.id).filter(({ id }) => id !== date?.id);
  const missing = listOccasions(notebook.relation, translator).filter(
    (occasion) => !otherDates.some((other) => isOccasionDate(other, occasion)),
  );
  const occasions = OCCASIONS.filter(
    (occasion) => occasion === draft.occasion || missing.includes(occasion),
  );

  const pickKind = (kind: DateKind): void =>
    change({ kind, occasion: null, ...(draft.occasion && applyObservance(undefined)) });

  return (
    <>
      <Section title={t('dateEditor.kind')}>
        <Choices
          label={t('dateEditor.kind')}
          options={DATE_KINDS}
          value={draft.occasion ? null : draft.kind}
          getLabel={(kind) => formatDateKind(translator, kind, notebook.relation)}
          onChange={pickKind}
        />
      </Section>
      {occasions.length > 0 && (!date || date.kind === 'other') && (
        <Section title={t('dateEditor.occasion')}>
          <Choices
            label={t('dateEditor.occasion')}
            options={occasions}
            value={draft.occasion}
            getLabel={(occasion) => t(`occasions.${occasion}`)}
            onChange={onPickOccasion}
          />
        </Section>
      )}
    </>
  );
}
