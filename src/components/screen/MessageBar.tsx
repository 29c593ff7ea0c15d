import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useAppState } from '../../hooks/runtime';
import { useAppTheme } from '../../hooks/theme';
import { useTranslator } from '../../hooks/translator';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { radius, space } from '../../theme/tokens';
import { Button } from '../controls/Button';
import { playLightHaptic } from '../controls/haptics';
import { Text } from '../controls/Text';

/** The store times each message, so one that is shown on leaving a screen continues on the next. */
export function MessageBar(): ReactNode {
  const { t } = useTranslator();
  const { colors } = useAppTheme();
  const message = useAppState((state) => state.messages.at(-1));
  useAnnouncement(message?.text);
  if (!message) return null;

  const { text, action } = message;
  const runAction = (): void => {
    playLightHaptic();
    action?.run();
  };
  return (
    <View aria-live="polite" style={[styles.bar, { backgroundColor: colors.inverseSurface }]}>
      <Text color={colors.inverseOnSurface} style={styles.text}>
        {text}
      </Text>
      {action && (
        <Button
          label={t(action.labelKey)}
          color={colors.inversePrimary}
          onPress={runAction}
          style={styles.action}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    minHeight: 52,
    flexDirection: 'row',
    alignItems: 'center',
    padding: space.xs,
    borderRadius: radius.field,
  },
  text: { flex: 1, paddingHorizontal: space.md, paddingVertical: space.xs },
  action: { maxWidth: '50%' },
});
