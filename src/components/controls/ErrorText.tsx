import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import type { FieldError } from '../../domain/forms/fields';
import { useAppTheme } from '../../hooks/theme';
import { useTranslator } from '../../hooks/translator';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { formatFieldError } from '../../i18n/phrases';
import { space } from '../../theme/tokens';
import { Text } from './Text';

export function ErrorText({ error }: { error: FieldError | string | undefined }): ReactNode {
  const translator = useTranslator();
  const { colors } = useAppTheme();
  const message = typeof error === 'object' ? formatFieldError(translator, error) : error;
  useAnnouncement(message);
  if (!message) return null;
  return (
    <Text role="alert" aria-live="polite" color={colors.error} style={styles.error}>
      {message}
    </Text>
  );
}

const styles = StyleSheet.create({
  error: { paddingVertical: space.xs, paddingHorizontal: space.lg },
});
