import { useState, type ReactNode } from 'react';
import { Choices } from '../../components/controls/Choices';
import type { IconName } from '../../components/controls/Icon';
import { ValueSheet, type ValueSheetProps } from '../../components/controls/OptionsSheet';
import { RowGroup } from '../../components/controls/Panel';
import { Row } from '../../components/controls/Row';
import { Section } from '../../components/controls/Section';
import { Text } from '../../components/controls/Text';
import { LANGUAGES } from '../../domain/records';
import { ERAS, THEMES } from '../../domain/settings';
import { useSetting } from '../../hooks/records';
import { useActions } from '../../hooks/runtime';
import { useTranslator } from '../../hooks/translator';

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
        detail={<Text muted>{sheet.getLabel(sheet.value)}</Text>}
        onPress={() => setOpen(true)}
      />
      {open && <ValueSheet {...sheet} onClose={() => setOpen(false)} />}
    </>
  );
}

export function AppearanceSettings(): ReactNode {
  const { t } = useTranslator();
  const { changeSettings } = useActions();
  return (
    <Section title={t('settings.appearance')}>
      <Choices
        label={t('settings.theme')}
        options={THEMES}
        value={useSetting('theme')}
        getLabel={(theme) => t(`settings.themes.${theme}`)}
        onChange={(theme) => changeSettings({ theme })}
      />
      <RowGroup>
        <ValueRow
          icon="translate"
          label={t('settings.language')}
          options={['device', ...LANGUAGES] as const}
          value={useSetting('language')}
          getLabel={(language) => t(`settings.languages.${language}`)}
          onChange={(language) => changeSettings({ language })}
        />
        <ValueRow
          icon="calendar-range-outline"
          label={t('settings.years')}
          options={['device', ...ERAS] as const}
          value={useSetting('era')}
          getLabel={(era) => t(`settings.eras.${era}`)}
          onChange={(era) => changeSettings({ era })}
        />
      </RowGroup>
    </Section>
  );
}
