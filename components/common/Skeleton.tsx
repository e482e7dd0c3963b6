import { useTranslation } from 'react-i18next';
import { type DimensionValue, View } from 'react-native';

import { useColors } from '@/hooks/useColors';
import { radius, spacing } from '@/lib/tokens';

import { Card } from './Card';
import { Column, Row } from './Stack';

function SkeletonBlock({ width, height }: { width: DimensionValue; height: number }) {
  return <View style={{ width, height, borderRadius: radius.input, backgroundColor: useColors().divider }} />;
}

/** Placeholder cards while content loads. `isInline` omits the screen padding, for use among other cards. */
export function Skeleton({ cardCount = 4, isInline = false }: { cardCount?: number; isInline?: boolean }) {
  const { t } = useTranslation();
  const padding = isInline ? undefined : { paddingHorizontal: spacing.lg, paddingVertical: spacing.md };
  return (
    <Column accessible aria-busy aria-label={t('common.loading')} style={padding}>
      {Array.from({ length: cardCount }, (_, index) => (
        <Card key={index}>
          <Row gap="md">
            <SkeletonBlock width={52} height={52} />
            <Column gap="sm" flex>
              <SkeletonBlock width="55%" height={14} />
              <SkeletonBlock width="85%" height={10} />
              <SkeletonBlock width="40%" height={10} />
            </Column>
          </Row>
        </Card>
      ))}
    </Column>
  );
}
