import { useState, type ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import { Button } from '../components/controls/Button';
import { EmptyState } from '../components/controls/EmptyState';
import { EraseDialog } from '../components/data/EraseDialog';
import { MessageBar } from '../components/screen/MessageBar';
import { SCROLL_PROPS } from '../components/screen/scrolling';
import { LIST_NAMES } from '../domain/collections';
import { useActions, useAppState } from '../hooks/runtime';
import { useAppTheme } from '../hooks/theme';
import { useTranslator } from '../hooks/translator';
import type { LoadFailure } from '../storage/load';

interface Props {
  cause: LoadFailure | 'crashed';
  /** Never given after a failed load: on iOS a second read would come back empty. */
  onRetry?: () => void;
}

export function StoppedScreen({ cause, onRetry }: Props): ReactNode {
  const { t } = useTranslator();
  const { colors } = useAppTheme();
  const { saveBackup } = useActions();
  const hasRecords = useAppState(({ data }) => LIST_NAMES.some((name) => data[name].length > 0));
  const [isErasing, setErasing] = useState(false);

  return (
    <SafeAreaView style={styles.screen}>
      <ScrollView {...SCROLL_PROPS}>
        <EmptyState
          icon={cause === 'newer' ? 'update' : 'shield-alert-outline'}
          title={t(`stopped.${cause}.title`)}
          body={t(`stopped.${cause}.body`)}
        >
          {onRetry && <Button filled label={t('reminders.retry')} onPress={onRetry} />}
          {/* Data in a newer format would lose its unknown fields in a backup. */}
          {hasRecords && cause !== 'newer' && (
            <Button
              filled={!onRetry}
              icon="tray-arrow-up"
              label={t('stopped.saveReadable')}
              onPress={() => void saveBackup()}
            />
          )}
          {!onRetry && (
            <Button
              color={colors.error}
              label={t('erase.action')}
              onPress={() => setErasing(true)}
            />
          )}
        </EmptyState>
        <MessageBar />
      </ScrollView>
      {isErasing && <EraseDialog onClose={() => setErasing(false)} />}
    </SafeAreaView>
  );
}

const styles = StyleSheet.create({ screen: { flex: 1 } });
