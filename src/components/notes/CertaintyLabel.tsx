import type { ReactNode } from 'react';
import type { Certainty } from '../../domain/records';
import { useTranslator } from '../../hooks/translator';
import { Badge } from '../controls/Badge';
import { Text } from '../controls/Text';

/** The default, Observed, is plain muted text. */
export function CertaintyLabel({ certainty }: { certainty: Certainty }): ReactNode {
  const { t } = useTranslator();
  const label = t(`certainties.${certainty}`);
  if (certainty === 'observed') return <Text muted>{label}</Text>;
  return <Badge label={label} tone={certainty === 'certain' ? 'accent' : 'soon'} />;
}
