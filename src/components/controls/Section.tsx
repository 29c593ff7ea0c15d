import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { space } from '../../theme/tokens';
import { Button, type Action } from './Button';
import { Text } from './Text';

export interface SectionHeadingProps {
  title: string;
  /** A text button at the far end of the heading. */
  action?: Action;
}

export function SectionHeading({ title, action }: SectionHeadingProps): ReactNode {
  return (
    <View style={styles.heading}>
      <Text variant="labelSmall" muted role="heading" aria-level={2} style={styles.title}>
        {title}
      </Text>
      {action && <Button {...action} />}
    </View>
  );
}

export function Section({ title, children }: { title: string; children: ReactNode }): ReactNode {
  return (
    <View>
      <SectionHeading title={title} />
      <View style={styles.content}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  heading: { flexDirection: 'row', alignItems: 'center', paddingLeft: space.xs },
  title: { flex: 1, paddingVertical: space.sm },
  content: { gap: space.sm },
});
