import { useState } from 'react';

const PAGE_SIZE = 50;

export interface TruncatedList<Item> {
  visibleItems: readonly Item[];
  /** How many items `showMore` adds. */
  nextCount: number;
  showMore: () => void;
}

export function useTruncatedList<Item>(
  items: readonly Item[],
  initialCount: number,
): TruncatedList<Item> {
  const [extraCount, setExtraCount] = useState(0);
  const visibleItems = items.slice(0, initialCount + extraCount);
  return {
    visibleItems,
    nextCount: Math.min(items.length - visibleItems.length, PAGE_SIZE),
    showMore: () => setExtraCount(extraCount + PAGE_SIZE),
  };
}
