import { useState, type ReactNode } from 'react';
import { Choices } from '../../components/Choices';
import type { IconName } from '../../components/Icon';
import { ValueSheet, type ValueSheetProps } from '../../components/OptionsSheet';
import { RowGroup } from '../../components/Panel';
import { Row } from '../../components/Row';
import { Section } from '../../components/Section';
import { Text } from '../../components/Text';
import { ERAS, LANGUAGES, THEMES } from '../../domain/records';
import { useSetting } from '../../hooks/records';
import { useActions, useWords } from '../../hooks/runtime';

function ValueRow<Value>({
  icon,
  ...sheet
}: ValueSheetProps<Value> & { value: Value; icon: IconName }): ReactNode {
  const [open, setOpen] = useState(false);
  return (
    <>
      <Row
        chevron
        icon={icon}
        title={sheet.label}
        detail={<Text muted>{sheet.labelOf(sheet.value)}</Text>}
        onPress={() => setOpen(true)}
      />
      {open && <ValueSheet {...sheet} onClose={() => setOpen(false)} />}
    </>
  );
}

export function AppearanceSettings(): ReactNode {
  const { t } = useWords();
  const { changeSettings } = useActions();
  return (
    <Section title={t('settings.appearance')}>
      <Choices
        look="segments"
        label={t('settings.theme')}
        options={THEMES}
        value={useSetting('theme')}
        labelOf={(theme) => t(`settings.themes.${theme}`)}
        onChange={(theme) => changeSettings({ theme })}
      />
      <RowGroup>
        <ValueRow
          icon="translate"
          label={t('settings.language')}
          options={['device', ...LANGUAGES] as const}
          value={useSetting('language')}
          labelOf={(language) => t(`settings.languages.${language}`)}
          onChange={(language) => changeSettings({ language })}
        />
        <ValueRow
          icon="calendar-range-outline"
          label={t('settings.years')}
          options={['device', ...ERAS] as const}
          value={useSetting('era')}
          labelOf={(era) => t(`settings.eras.${era}`)}
          onChange={(era) => changeSettings({ era })}
        />
      </RowGroup>
    </Section>
  );
}
