import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Swipeable from 'react-native-gesture-handler/ReanimatedSwipeable';
import { Icon } from '../../components/controls/Icon';
import type { RowBehavior } from '../../components/controls/Row';
import { useAppTheme } from '../../hooks/theme';
import { useTranslator } from '../../hooks/translator';
import { space } from '../../theme/tokens';

const DISTANCE_TO_DELETE = 96;

interface Props {
  onDelete: () => void;
  /** Renders the row, which offers Delete to screen readers. */
  children: (behavior: RowBehavior) => ReactNode;
}

export function SwipeToDelete({ onDelete, children }: Props): ReactNode {
  const { t } = useTranslator();
  const { colors, tones } = useAppTheme();

  return (
    <Swipeable
      rightThreshold={DISTANCE_TO_DELETE}
      onSwipeableOpen={onDelete}
      childrenContainerStyle={{ backgroundColor: colors.surface }}
      renderRightActions={() => (
        <View style={[styles.behind, { backgroundColor: tones.error.tint }]}>
          <Icon name="trash-can-outline" color={tones.error.ink} />
        </View>
      )}
    >
      {children({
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
    paddingRight: space.gutter,
  },
});
