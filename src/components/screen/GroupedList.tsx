import type { ReactNode } from 'react';
import { FlatList, StyleSheet, View, type FlatListProps } from 'react-native';
import { space } from '../../theme/tokens';
import { GroupSlice } from '../controls/Panel';
import { SectionHeading, type SectionHeadingProps } from '../controls/Section';
import { LIST_PROPS } from './scrolling';

export interface ListGroup<Item> extends SectionHeadingProps {
  key: string;
  items: readonly Item[];
}

/** A group's heading has no `item`. */
interface ListEntry<Item> {
  group: ListGroup<Item>;
  item?: Item;
  index: number;
}

interface Props<Item> extends Pick<
  FlatListProps<unknown>,
  'ListEmptyComponent' | 'ListFooterComponent' | 'renderScrollComponent'
> {
  groups: readonly ListGroup<Item>[];
  getKey: (item: Item) => string;
  renderRow: (item: Item) => ReactNode;
}

/** A virtualised list of headed panels. Empty groups are left out. */
export function GroupedList<Item>({ groups, getKey, renderRow, ...list }: Props<Item>): ReactNode {
  const entries = groups
    .filter(({ items }) => items.length > 0)
    .flatMap((group): ListEntry<Item>[] => [
      { group, index: -1 },
      ...group.items.map((item, index) => ({ group, item, index })),
    ]);

  return (
    <FlatList
      {...LIST_PROPS}
      {...list}
      // Scrolling mounts and detaches rows, which must not happen to a focused field.
      keyboardDismissMode="on-drag"
      removeClippedSubviews={false}
      data={entries}
      keyExtractor={({ group, item }) =>
        item === undefined ? `heading ${group.key}` : getKey(item)
      }
      renderItem={({ item: { group, item, index }, index: entryIndex }) =>
        item === undefined ? (
          <View style={entryIndex > 0 && styles.laterHeading}>
            <SectionHeading title={group.title} action={group.action} />
          </View>
        ) : (
          <GroupSlice index={index} count={group.items.length}>
            {renderRow(item)}
          </GroupSlice>
        )
      }
    />
  );
}

const styles = StyleSheet.create({ laterHeading: { marginTop: space.block } });
