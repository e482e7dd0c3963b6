import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { ColourLabel } from '@/components/base-data/ColourLabel';
import { Card, Divider, ListCard } from '@/components/common/Card';
import { DetailRow, ListRow } from '@/components/common/ListRow';
import { ScrollContent } from '@/components/common/ScrollContent';
import { Column, Row } from '@/components/common/Stack';
import { StatusTag } from '@/components/common/StatusTag';
import { Text } from '@/components/common/Text';
import { PendingRecords } from '@/components/sync/PendingRecords';
import { formatDate } from '@/lib/dates';
import type { SampleRead } from '@/services/generated';

import { BomLineRow } from './BomLineRow';
import { PhotoGallery } from './PhotoGallery';
import { SampleOrdersCard } from './SampleOrdersCard';
import { SampleStatusTag } from './SampleStatusTag';

export function SampleDetail({ sample }: { sample: SampleRead }) {
  const { t } = useTranslation();
  return (
    <ScrollContent>
      <Card>
        <PhotoGallery sample={sample} />
        <Row align="flex-start">
          <Text variant="header" flex>
            {sample.name}
          </Text>
          <SampleStatusTag status={sample.status} />
        </Row>
        <DetailRow
          label={t('samples.customer')}
          value={sample.customerName}
          onPress={() => router.push(`/parties/${sample.customerId}`)}
        />
        <DetailRow label={t('samples.composition')} value={sample.composition} />
        <DetailRow label={t('samples.hsCode')} value={sample.hsCode} />
        <DetailRow label={t('samples.created')} value={formatDate(sample.createdAt)} />
        {sample.notes ? (
          <>
            <Divider />
            <Text selectable>{sample.notes}</Text>
          </>
        ) : null}
      </Card>
      <PendingRecords operations={['uploadSamplePhoto']} referencedId={sample.id} />
      <RangeCard sample={sample} />
      <BomCard sample={sample} />
      <SampleOrdersCard sampleId={sample.id} />
    </ScrollContent>
  );
}

function RangeCard({ sample: { colours, sizes } }: { sample: SampleRead }) {
  const { t } = useTranslation();
  if (colours.length + sizes.length === 0) return null;
  return (
    <Card title={t('samples.coloursAndSizes')}>
      <Column>
        {colours.length > 0 && (
          <Row gap="md" wrap>
            {colours.map((name) => (
              <ColourLabel key={name} name={name} />
            ))}
          </Row>
        )}
        {sizes.length > 0 && (
          <Row wrap>
            {sizes.map((size) => (
              <StatusTag key={size} label={size} tone="neutral" />
            ))}
          </Row>
        )}
      </Column>
    </Card>
  );
}

function BomCard({ sample }: { sample: SampleRead }) {
  const { t } = useTranslation();
  const openEditor = sample.allowedActions.includes('edit')
    ? () => router.push(`/samples/${sample.id}/edit`)
    : undefined;
  return (
    <ListCard title={t('bomEditor.title')} accessory={<Text variant="caption">{t('bomEditor.perPiece')}</Text>}>
      {sample.bom.map((line, index) => (
        <BomLineRow key={index} line={line} onPress={() => router.push(`/stock/${line.materialId}`)} />
      ))}
      {sample.bom.length === 0 && (
        <ListRow
          icon="format-list-bulleted"
          title={t(openEditor ? 'samples.addBom' : 'samples.noBom')}
          subtitle={t('bomEditor.emptyHint')}
          onPress={openEditor}
        />
      )}
    </ListCard>
  );
}
