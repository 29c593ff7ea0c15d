import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../components/controls/Button';
import { Disc } from '../../components/controls/Disc';
import { EmptyState } from '../../components/controls/EmptyState';
import { IconLine } from '../../components/controls/IconLine';
import { NOTEBOOK_COLORS } from '../../domain/colors';
import { useActions } from '../../hooks/runtime';
import { useAppTheme } from '../../hooks/theme';
import { useTranslator } from '../../hooks/translator';

function Picture(): ReactNode {
  const { tones, scheme } = useAppTheme();
  const [rose, indigo, orange] = NOTEBOOK_COLORS;
  return (
    <View style={styles.picture}>
      <Disc size={144} tone={tones.accent} icon="notebook-heart-outline" />
      <Disc size={48} tone={rose[scheme]} icon="flower-tulip-outline" style={styles.flower} />
      <Disc size={48} tone={orange[scheme]} icon="gift-outline" style={styles.gift} />
      <Disc size={48} tone={indigo[scheme]} icon="calendar-heart" style={styles.calendar} />
    </View>
  );
}

export function Welcome({ onAddPerson }: { onAddPerson: () => void }): ReactNode {
  const { t } = useTranslator();
  const { pickBackup } = useActions();
  return (
    <EmptyState
      picture={<Picture />}
      title={t('notebooks.welcome')}
      body={t('notebooks.welcomeBody')}
    >
      <Button filled icon="plus" label={t('notebooks.addFirst')} onPress={onAddPerson} />
      <IconLine icon="lock-outline">{t('notebooks.staysHere')}</IconLine>
      <Button label={t('backup.restore')} onPress={() => void pickBackup()} />
    </EmptyState>
  );
}

const styles = StyleSheet.create({
  picture: { paddingVertical: 20, paddingHorizontal: 26 },
  flower: { position: 'absolute', top: 10, left: 0 },
  gift: { position: 'absolute', top: 36, right: 0 },
  calendar: { position: 'absolute', bottom: 4, left: 10 },
});
