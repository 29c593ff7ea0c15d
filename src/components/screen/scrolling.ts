import { StyleSheet, type ScrollViewProps } from 'react-native';
import { contentColumn, space } from '../../theme/tokens';

const styles = StyleSheet.create({
  // The end of a list scrolls clear of the floating button and of messages.
  list: {
    ...contentColumn,
    flexGrow: 1,
    paddingHorizontal: space.gutter,
    paddingTop: space.xs,
    paddingBottom: 96,
  },
  blocks: { gap: space.block },
});

/** For a screen's scroll view of separate blocks. */
export const SCROLL_PROPS = {
  keyboardShouldPersistTaps: 'handled',
  contentContainerStyle: [styles.list, styles.blocks],
} satisfies ScrollViewProps;

/** For a screen's virtualised list, which keeps one screenful ready above and one below. */
export const LIST_PROPS = {
  keyboardShouldPersistTaps: 'handled',
  contentContainerStyle: styles.list,
  windowSize: 3,
  maxToRenderPerBatch: 4,
} as const;
