import { useTranslation } from 'react-i18next';

import { Card } from '@/components/common/Card';
import { Column, Row } from '@/components/common/Stack';
import { StatusTag } from '@/components/common/StatusTag';
import { StyleThumbnail } from '@/components/common/StyleThumbnail';
import { Text } from '@/components/common/Text';
import { SizeMatrixTable } from '@/components/orders/SizeMatrixTable';
import { formatNumber } from '@/lib/numbers';
import { joinDetails } from '@/lib/units';
import type { ImportedOrder } from '@/services/generated';

export function ImportedOrderCard({ order }: { order: ImportedOrder }) {
  const { t } = useTranslation();
  const { lines, customerPoNo } = order;
  const prices = [...new Set(lines.flatMap(({ unitPrice }) => (unitPrice ? [formatNumber(unitPrice, 4, 2)] : [])))];
  const details = joinDetails(order.styleName, customerPoNo && t('spreadsheets.customerPo', { number: customerPoNo }));
  return (
    <Card>
      <Row gap="md">
        <StyleThumbnail photoId={order.coverPhotoId} size={44} />
        <Column gap="none" flex>
          <Text variant="title">{order.styleNo ?? t('spreadsheets.noStyle')}</Text>
          {details ? <Text variant="caption">{details}</Text> : null}
        </Column>
        {order.sampleId ? (
          <StatusTag tone="success" label={t('spreadsheets.sampleMatched')} />
        ) : (
          <StatusTag tone="warning" label={t('spreadsheets.noSample')} />
        )}
      </Row>
      <SizeMatrixTable
        colours={[...new Set(lines.map((line) => line.colour))]}
        sizes={[...new Set(lines.map((line) => line.size))]}
        lines={lines}
      />
      {prices.length > 0 && (
        <Text variant="caption">
          {t('spreadsheets.filePrice', { prices: prices.join(t('formats.listSeparator')) })}
        </Text>
      )}
    </Card>
  );
}
