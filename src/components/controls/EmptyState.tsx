import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useAppTheme } from '../../hooks/theme';
import { space } from '../../theme/tokens';
import { Disc } from './Disc';
import type { IconName } from './Icon';
import { Text } from './Text';

interface Props {
  title: string;
  body: string;
  icon?: IconName;
  /** Replaces the icon. */
  picture?: ReactNode;
  /** The buttons for what to do next. */
  children?: ReactNode;
}

export function EmptyState({ title, body, icon, picture, children }: Props): ReactNode {
  const { tones } = useAppTheme();
  return (
    <View style={styles.state}>
      {picture ?? <Disc size={96} tone={tones.accent} icon={icon} />}
      <View style={styles.texts}>
        <Text
          variant={picture ? 'title' : 'heading'}
          role="heading"
          aria-level={2}
          style={styles.centered}
        >
          {title}
        </Text>
        <Text variant="body" muted style={styles.centered}>
          {body}
        </Text>
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  state: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.lg,
    paddingTop: space.gutter,
  },
  texts: { width: '100%', maxWidth: 310, gap: space.sm, marginBottom: space.xs },
  centered: { textAlign: 'center' },
});
