import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { spacing } from '@/lib/tokens';

import { SectionLabel } from './Card';
import { CardRow, PagedList, type PagedListProps } from './PagedList';
import { Column } from './Stack';

interface SectionedListProps<Item> extends Omit<PagedListProps<Item>, 'renderItem' | 'layout'> {
  /** Consecutive items with the same label share one card. */
  getSectionLabel: (item: Item) => string;
  renderItem: (item: Item) => ReactElement;
}

/** A `PagedList` whose rows are grouped into labelled cards. */
export function SectionedList<Item extends { id: string }>(props: SectionedListProps<Item>) {
  const { getSectionLabel, renderItem, ...listProps } = props;
  const labels = listProps.query.data?.map(getSectionLabel) ?? [];

  function renderRow(item: Item, index: number): ReactElement {
    const label = getSectionLabel(item);
    const isFirst = labels[index - 1] !== label;
    const isLast = labels[index + 1] !== label;
    return (
      <Column style={isLast && styles.sectionEnd}>
        {isFirst && <SectionLabel label={label} />}
        <CardRow isFirst={isFirst} isLast={isLast}>
          {renderItem(item)}
        </CardRow>
      </Column>
    );
  }

  return <PagedList {...listProps} layout="custom" renderItem={renderRow} />;
}

const styles = StyleSheet.create({ sectionEnd: { paddingBottom: spacing.md } });
