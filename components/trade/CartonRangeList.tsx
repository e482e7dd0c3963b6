import { FlashList, type FlashListProps } from '@shopify/flash-list';
import { type ReactNode, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { ColourSwatch } from '@/components/base-data/ColourLabel';
import { Card } from '@/components/common/Card';
import { Icon } from '@/components/common/Icon';
import { useContentPadding } from '@/components/common/ScrollContent';
import { Column, Row } from '@/components/common/Stack';
import { Text } from '@/components/common/Text';
import { useColourDisplay } from '@/hooks/base-data/useColourDisplay';
import { formatNumber } from '@/lib/numbers';
import { countPieces, formatRangeTitle, formatWeight, numberCartons, type NumberedRange } from '@/lib/packing';
import { spacing } from '@/lib/tokens';
import { formatPieces, joinDetails } from '@/lib/units';
import type { CartonRange } from '@/services/generated';

interface CartonRangeListProps extends Pick<FlashListProps<NumberedRange>, 'refreshControl'> {
  ranges: readonly CartonRange[];
  header: ReactNode;
  footer: ReactNode;
  onSelect?: (index: number) => void;
}

/** The scrolling content of a packing list, which may have 2,000 ranges. */
export function CartonRangeList({ ranges, header, footer, onSelect, refreshControl }: CartonRangeListProps) {
  const numberedRanges = useMemo(() => numberCartons(ranges), [ranges]);
  return (
    <FlashList
      data={numberedRanges}
      keyExtractor={(range) => String(range.firstCartonNo)}
      renderItem={({ item, index }) => (
        <View style={styles.range}>
          <CartonRangeCard range={item} onPress={onSelect && (() => onSelect(index))} />
        </View>
      )}
      ListHeaderComponent={<Column style={styles.header}>{header}</Column>}
      ListFooterComponent={<Column style={styles.footer}>{footer}</Column>}
      maintainVisibleContentPosition={{ disabled: true }}
      refreshControl={refreshControl}
      contentContainerStyle={useContentPadding()}
    />
  );
}

function CartonRangeCard({ range, onPress }: { range: NumberedRange; onPress?: () => void }) {
  const { t } = useTranslation();
  const describeColour = useColourDisplay();

  const piecesPerCarton = countPieces(range.contents);
  const colours = [...new Set(range.contents.map((item) => item.colour))];
  const dimensions = [range.lengthCm, range.widthCm, range.heightCm].map((length) => formatNumber(length)).join('×');

  function describeSizes(colour: string): string {
    return range.contents
      .filter((item) => item.colour === colour)
      .map((item) => `${item.size} × ${formatNumber(item.qty)}`)
      .join(', ');
  }

  return (
    <Card onPress={onPress} style={styles.card}>
      <Row gap="xs">
        <Text variant="title" flex>
          {formatRangeTitle(range)}
        </Text>
        <Text weight="semibold" tabular>
          {formatPieces(piecesPerCarton * range.cartonCount)}
        </Text>
        {onPress && <Icon name="chevron-right" size={20} color="secondary" />}
      </Row>
      {colours.map((colour) => (
        <Row key={colour}>
          <ColourSwatch hex={describeColour(colour).hex} />
          <Text flex>{joinDetails(describeColour(colour).label, describeSizes(colour))}</Text>
        </Row>
      ))}
      <Text variant="caption">
        {joinDetails(
          t('packing.perCarton', { qty: piecesPerCarton }),
          `${formatWeight(range.netKg)} / ${formatWeight(range.grossKg)} kg`,
          `${dimensions}\u00a0cm`,
        )}
      </Text>
    </Card>
  );
}

const styles = StyleSheet.create({
  header: { paddingBottom: spacing.md },
  range: { paddingBottom: spacing.sm },
  card: { gap: spacing.xs },
  footer: { paddingTop: spacing.xs },
});
