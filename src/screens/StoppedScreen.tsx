import { useState, type ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import { Button } from '../components/Button';
import { EmptyState } from '../components/EmptyState';
import { EraseDialog } from '../components/EraseDialog';
import { blocksBody } from '../components/screen/Screen';
import { useWords } from '../hooks/runtime';
import { useAppTheme } from '../hooks/theme';
import type { LoadFailure } from '../storage/load';

interface Props {
  cause: LoadFailure | 'crashed';
  /** Never given after a failed load: on iOS a second read would come back empty. */
  onRetry?: () => void;
}

export function StoppedScreen({ cause, onRetry }: Props): ReactNode {
  const { t } = useWords();
  const { colors } = useAppTheme();
  const [erasing, setErasing] = useState(false);
  return (
    <SafeAreaView style={styles.screen}>
      <ScrollView {...blocksBody}>
        <EmptyState
          icon={cause === 'newer' ? 'update' : 'shield-alert-outline'}
          title={t(`stopped.${cause}.title`)}
          body={t(`stopped.${cause}.body`)}
        >
          {onRetry ? (
            <Button filled label={t('reminders.retry')} onPress={onRetry} />
          ) : (
            <Button
              color={colors.error}
              label={t('erase.action')}
              onPress={() => setErasing(true)}
            />
          )}
        </EmptyState>
      </ScrollView>
      {erasing && <EraseDialog onClose={() => setErasing(false)} />}
    </SafeAreaView>
  );
}

const styles = StyleSheet.create({ screen: { flex: 1 } });
