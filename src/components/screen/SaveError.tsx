import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useAppState } from '../../hooks/runtime';
import { useAppTheme } from '../../hooks/theme';
import { useTranslator } from '../../hooks/translator';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { space } from '../../theme/tokens';
import { IconLine } from '../controls/IconLine';

export function SaveError(): ReactNode {
  const { t } = useTranslator();
  const { ink, tint } = useAppTheme().tones.error;
  const saveFailed = useAppState((state) => state.saveFailed);
  useAnnouncement(saveFailed && t('storage.saveFailed'));
  if (!saveFailed) return null;
  return (
    <View role="alert" aria-live="assertive" style={[styles.strip, { backgroundColor: tint }]}>
      <IconLine icon="alert-circle-outline" color={ink}>
        {t('storage.saveFailed')}
      </IconLine>
    </View>
  );
}

const styles = StyleSheet.create({
  strip: { paddingHorizontal: space.gutter, paddingVertical: space.md },
});
