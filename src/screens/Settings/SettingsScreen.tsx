import type { ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { version } from '../../../package.json';
import { IconLine } from '../../components/IconLine';
import { ReminderNotice } from '../../components/ReminderNotice';
import { blocksBody, Screen } from '../../components/screen/Screen';
import { Text } from '../../components/Text';
import { useWords } from '../../hooks/runtime';
import { space } from '../../theme/tokens';
import { AppearanceSettings } from './AppearanceSettings';
import { DataSettings } from './DataSettings';
import { ReminderSettings } from './ReminderSettings';

export function SettingsScreen(): ReactNode {
  const { t } = useWords();
  return (
    <Screen isTab title={t('tabs.Settings')}>
      <ScrollView {...blocksBody}>
        <ReminderNotice />
        <ReminderSettings />
        <AppearanceSettings />
        <DataSettings />
        <IconLine icon="lock-outline">{t('settings.privacy')}</IconLine>
        <Text variant="bodySmall" muted style={styles.version}>
          {t('settings.version', { version })}
        </Text>
      </ScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({ version: { marginTop: space.sm, textAlign: 'center' } });
