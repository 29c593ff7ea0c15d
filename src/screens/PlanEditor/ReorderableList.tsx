import type { ReactElement, ReactNode } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import DraggableFlatList from 'react-native-draggable-flatlist';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { Icon } from '../../components/Icon';
import { listBody } from '../../components/screen/Screen';
import { TOUCH_TARGET } from '../../theme/tokens';

interface Props<Item> {
  items: Item[];
  keyOf: (item: Item) => string;
  renderRow: (item: Item, index: number, dragHandle: ReactNode) => ReactNode;
  onMove: (from: number, to: number) => void;
  header: ReactElement;
  footer: ReactElement;
}

/** The one user of draggable-flatlist, which calls an API that Expo SDK 59 removes. */
export function ReorderableList<Item>(props: Props<Item>): ReactNode {
  const { items, keyOf, renderRow, onMove, header, footer } = props;
  return (
    <GestureHandlerRootView>
      <DraggableFlatList
        {...listBody}
        containerStyle={styles.fill}
        style={styles.fill}
        data={items}
        keyExtractor={keyOf}
        activationDistance={5}
        onDragEnd={({ from, to }) => onMove(from, to)}
        ListHeaderComponent={header}
        ListFooterComponent={footer}
        renderItem={({ item, drag, isActive }) => (
          <View style={isActive && styles.lifted}>
            {renderRow(
              item,
              items.indexOf(item),
              // Screen readers and keyboards use Move up and Move down in the row's menu.
              <Pressable
                aria-hidden
                tabIndex={-1}
                testID="drag-handle"
                onPressIn={drag}
                style={styles.handle}
              >
                <Icon name="drag-horizontal-variant" />
              </Pressable>,
            )}
          </View>
        )}
      />
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  lifted: { boxShadow: '0 4px 12px rgba(0, 0, 0, 0.25)' },
  handle: {
    width: TOUCH_TARGET,
    alignSelf: 'stretch',
    alignItems: 'center',
    justifyContent: 'center',
    touchAction: 'none',
  },
});
