import { router } from 'expo-router';

import { Card } from '@/components/common/Card';
import { Column, Row } from '@/components/common/Stack';
import { StyleThumbnail } from '@/components/common/StyleThumbnail';
import { Text } from '@/components/common/Text';
import { TitleRow } from '@/components/common/TitleRow';
import { useIsNarrowScreen } from '@/hooks/useIsNarrowScreen';
import { spacing } from '@/lib/tokens';
import { joinDetails } from '@/lib/units';
import type { SampleSummary } from '@/services/generated';

import { ColourSwatches } from './ColourSwatches';
import { SampleStatusTag } from './SampleStatusTag';

export function SampleCard({ sample }: { sample: SampleSummary }) {
  const isNarrow = useIsNarrowScreen();
  return (
    <Card onPress={() => router.push(`/samples/${sample.id}`)} style={{ padding: spacing.md }}>
      <Row gap="md">
        <StyleThumbnail photoId={sample.coverPhotoId} size={isNarrow ? 56 : 76} />
        <Column gap="xs" flex>
          <TitleRow title={sample.name} tag={<SampleStatusTag status={sample.status} />} />
          <Text variant="secondary" numberOfLines={1}>
            {joinDetails(sample.styleNo, sample.customerName)}
          </Text>
          <Row>
            <ColourSwatches colours={sample.colours} />
            <Text variant="caption" numberOfLines={1} flex>
              {sample.sizes.join(' / ')}
            </Text>
          </Row>
        </Column>
      </Row>
    </Card>
  );
}
