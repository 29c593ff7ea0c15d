import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Swipeable from 'react-native-gesture-handler/ReanimatedSwipeable';
import { Icon } from '../../components/Icon';
import type { RowBehaviour } from '../../components/Row';
import { useWords } from '../../hooks/runtime';
import { useAppTheme } from '../../hooks/theme';
import { space } from '../../theme/tokens';

const DISTANCE_TO_DELETE = 96;

interface Props {
  onOpen: () => void;
  onDelete: () => void;
  /** Draws the row, which takes the tap and offers Delete to screen readers. */
  children: (behaviour: RowBehaviour) => ReactNode;
}

export function SwipeToDelete({ onOpen, onDelete, children }: Props): ReactNode {
  const { t } = useWords();
  const { colors, tones } = useAppTheme();
  const [swiping, setSwiping] = useState(false);

  return (
    <Swipeable
      rightThreshold={DISTANCE_TO_DELETE}
      onSwipeableOpenStartDrag={() => setSwiping(true)}
      onSwipeableClose={() => setSwiping(false)}
      onSwipeableOpen={onDelete}
      childrenContainerStyle={{ backgroundColor: colors.surface }}
      renderRightActions={() => (
        <View style={[styles.behind, { backgroundColor: tones.error.tint }]}>
          <Icon name="trash-can-outline" color={tones.error.ink} />
        </View>
      )}
    >
      {children({
        // Letting go of a mouse after a swipe also counts as a press.
        onPress: () => (swiping ? undefined : onOpen()),
        accessibilityActions: [{ name: 'delete', label: t('common.delete') }],
        onAccessibilityAction: ({ nativeEvent }) => {
          if (nativeEvent.actionName === 'delete') onDelete();
        },
      })}
    </Swipeable>
  );
}

const styles = StyleSheet.create({
  behind: {
    flex: 1,
    alignItems: 'flex-end',
    justifyContent: 'center',
    paddingRight: space.section,
  },
});
