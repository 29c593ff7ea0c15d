import type { ReactNode } from 'react';
import { CERTAINTIES, type Certainty } from '../domain/records';
import { useWords } from '../hooks/runtime';
import { Choices } from './Choices';
import { Section } from './Section';

interface Props {
  value: Certainty;
  onChange: (certainty: Certainty) => void;
}

export function CertaintyPicker(props: Props): ReactNode {
  const { t } = useWords();
  const label = t('noteEditor.certainty');
  return (
    <Section title={label}>
      <Choices
        {...props}
        look="segments"
        label={label}
        options={CERTAINTIES}
        labelOf={(certainty) => t(`certainties.${certainty}`)}
      />
    </Section>
  );
}
