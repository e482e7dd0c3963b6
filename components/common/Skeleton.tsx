import { useTranslation } from 'react-i18next';
import { type DimensionValue, View } from 'react-native';

import { useColors } from '@/hooks/useColors';
import { radius, spacing } from '@/lib/tokens';

import { Card } from './Card';
import { Column, Row } from './Stack';

const LIST_CARD_COUNT = 4;

function SkeletonBlock({ width, height }: { width: DimensionValue; height: number }) {
  return <View style={{ width, height, borderRadius: radius.input, backgroundColor: useColors().divider }} />;
}

function ListCardSkeleton() {
  return (
    <Card>
      <Row gap="md">
        <SkeletonBlock width={52} height={52} />
        <Column gap="sm" flex>
          <SkeletonBlock width="55%" height={14} />
          <SkeletonBlock width="85%" height={10} />
          <SkeletonBlock width="40%" height={10} />
        </Column>
      </Row>
    </Card>
  );
}

function DetailCardSkeleton({ titleHeight, rowCount }: { titleHeight: number; rowCount: number }) {
  return (
    <Card style={{ gap: spacing.lg }}>
      <SkeletonBlock width="50%" height={titleHeight} />
      {Array.from({ length: rowCount }, (_, index) => (
        <Row key={index} justify="space-between">
          <SkeletonBlock width="28%" height={12} />
          <SkeletonBlock width={index % 2 === 0 ? '40%' : '24%'} height={12} />
        </Row>
      ))}
    </Card>
  );
}

/** `list` and `detail` fill a screen; `card` is one card among others. */
type SkeletonLayout = 'list' | 'detail' | 'card';

/** Placeholder cards while content loads. */
export function Skeleton({ layout }: { layout: SkeletonLayout }) {
  const { t } = useTranslation();
  const padding = layout !== 'card' && { paddingHorizontal: spacing.lg, paddingVertical: spacing.md };
  return (
    <Column accessible aria-busy aria-label={t('common.loading')} style={padding}>
      {layout === 'card' && <ListCardSkeleton />}
      {layout === 'list' && Array.from({ length: LIST_CARD_COUNT }, (_, index) => <ListCardSkeleton key={index} />)}
      {layout === 'detail' && (
        <>
          <DetailCardSkeleton titleHeight={28} rowCount={3} />
          <DetailCardSkeleton titleHeight={16} rowCount={5} />
        </>
      )}
    </Column>
  );
}
