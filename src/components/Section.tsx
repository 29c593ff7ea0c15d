import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { space } from '../theme/tokens';
import { Text } from './Text';

interface Props {
  title: string;
  /** Stands at the far end of the heading. */
  aside?: ReactNode;
  children?: ReactNode;
}

export function Section({ title, aside, children }: Props): ReactNode {
  return (
    <View style={styles.section}>
      <View style={styles.heading}>
        <Text variant="titleSmall" role="heading" aria-level={2}>
          {title}
        </Text>
        {aside}
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  // With the gap between a screen's blocks, this makes the space between sections.
  section: { marginTop: space.section - space.md, gap: space.sm },
  heading: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: space.sm,
  },
});
