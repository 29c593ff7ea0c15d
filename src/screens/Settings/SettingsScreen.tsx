import type { ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { version } from '../../../package.json';
import { IconLine } from '../../components/controls/IconLine';
import { Text } from '../../components/controls/Text';
import { ReminderNotice } from '../../components/reminders/ReminderNotice';
import { Screen } from '../../components/screen/Screen';
import { SCROLL_PROPS } from '../../components/screen/scrolling';
import { useTranslator } from '../../hooks/translator';
import { space } from '../../theme/tokens';
import { AppearanceSettings } from './AppearanceSettings';
import { DataSettings } from './DataSettings';
import { ReminderSettings } from './ReminderSettings';

export function SettingsScreen(): ReactNode {
  const { t } = useTranslator();
  return (
    <Screen isTab title={t('tabs.Settings')}>
      <ScrollView {...SCROLL_PROPS}>
        <ReminderNotice />
        <ReminderSettings />
        <AppearanceSettings />
        <DataSettings />
        <IconLine icon="lock-outline">{t('settings.privacy')}</IconLine>
        <Text variant="caption" muted style={styles.version}>
          {t('settings.version', { version })}
        </Text>
      </ScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({ version: { marginTop: space.sm, textAlign: 'center' } });
