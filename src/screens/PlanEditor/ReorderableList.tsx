import { useRef, type ReactElement, type ReactNode } from 'react';
import { Pressable, ScrollView, StyleSheet, View } from 'react-native';
import DraggableFlatList, { type DraggableFlatListProps } from 'react-native-draggable-flatlist';
import { GestureHandlerRootView, type FlatList } from 'react-native-gesture-handler';
import { KeyboardAvoidingView, useKeyboardState } from 'react-native-keyboard-controller';
import { Icon } from '../../components/controls/Icon';
import { LIST_PROPS } from '../../components/screen/scrolling';
import { FLOATING_SHADOW, TOUCH_TARGET } from '../../theme/tokens';

/** Above the native scroll threshold of 8 to 10 points, or the list's pan gesture blocks scrolling. */
const DRAG_ACTIVATION_DISTANCE = 20;

type DragValues = Parameters<NonNullable<DraggableFlatListProps<unknown>['onAnimValInit']>>[0];

interface Props<Item> {
  items: Item[];
  getKey: (item: Item) => string;
  renderRow: (item: Item, index: number, dragHandle: ReactNode) => ReactNode;
  onMove: (fromIndex: number, toIndex: number) => void;
  header: ReactElement;
  /** May hold a text field, which stays above the keyboard. */
  footer: ReactElement;
}

/** The one user of draggable-flatlist, which calls an API that Expo SDK 59 removes. */
export function ReorderableList<Item>(props: Props<Item>): ReactNode {
  const { items, getKey, renderRow, onMove, header, footer } = props;
  const isKeyboardVisible = useKeyboardState((keyboard) => keyboard.isVisible);
  const list = useRef<FlatList<Item>>(null);

  const dragValues = useRef<DragValues>(null);

  // The library owns its scroll view, so KeyboardAwareScrollView cannot replace it. FlatList's own
  // `scrollToEnd` only estimates the end, and does nothing for an empty list.
  const revealFocusedFooter = (): void => {
    if (!isKeyboardVisible) return;
    const scrollView = list.current?.getNativeScrollRef() as ScrollView | undefined;
    scrollView?.scrollToEnd({ animated: false });
  };

  // The library resets these two values only when the order of the keys changes.
  const handleDragBegin = (): void => dragValues.current?.touchTranslate.set(0);
  const handleDragEnd = ({ from, to }: { from: number; to: number }): void => {
    if (from === to) dragValues.current?.activeIndexAnim.set(-1);
    else onMove(from, to);
  };

  return (
    <KeyboardAvoidingView automaticOffset behavior="padding" style={styles.fill}>
      <GestureHandlerRootView onLayout={revealFocusedFooter}>
        <DraggableFlatList
          {...LIST_PROPS}
          ref={list}
          containerStyle={styles.fill}
          style={styles.fill}
          data={items}
          keyExtractor={getKey}
          activationDistance={DRAG_ACTIVATION_DISTANCE}
          onAnimValInit={(values) => (dragValues.current = values)}
          onDragBegin={handleDragBegin}
          onDragEnd={handleDragEnd}
          onContentSizeChange={revealFocusedFooter}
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
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  lifted: { boxShadow: FLOATING_SHADOW },
  handle: {
    width: TOUCH_TARGET,
    alignSelf: 'stretch',
    alignItems: 'center',
    justifyContent: 'center',
  },
});
