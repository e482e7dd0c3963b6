import { useState } from 'react';
import type { LayoutChangeEvent } from 'react-native';

/**
 * Aligns the rows of a table whose label column is a separate view. A label that wraps makes its cell taller than
 * `minHeight`, and the other cells of that row take the measured height.
 */
export function useRowHeights(minHeight: number) {
  const [labelHeights, setLabelHeights] = useState<ReadonlyMap<string, number>>(new Map());

  function getRowHeight(rowKey: string): number {
    return labelHeights.get(rowKey) ?? minHeight;
  }

  function recordLabelHeight(rowKey: string, event: LayoutChangeEvent): void {
    const { height } = event.nativeEvent.layout;
    // A hidden screen reports a height of zero.
    if (height > 0 && height !== getRowHeight(rowKey))
      setLabelHeights((heights) => new Map(heights).set(rowKey, height));
  }

  return { getRowHeight, recordLabelHeight };
}
