import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ColourLabel } from '@/components/base-data/ColourLabel';
import { Button } from '@/components/common/Button';
import { Divider } from '@/components/common/Card';
import { Icon } from '@/components/common/Icon';
import { Column, Row } from '@/components/common/Stack';
import { Text } from '@/components/common/Text';
import { formatDate } from '@/lib/dates';
import { formatAmount, formatMoney, formatNumber, formatPrice } from '@/lib/numbers';
import { getCellKey } from '@/lib/size-matrix';
import { formatPieces } from '@/lib/units';
import type { AmendmentLineChange, AmendmentRead } from '@/services/generated';

const COLLAPSED_LINE_COUNT = 8;

function ValueChange({ oldValue, newValue }: { oldValue: string; newValue: string }) {
  const { t } = useTranslation();
  return (
    <Row gap="xs" justify="flex-end" wrap accessible aria-label={t('amendments.valueChange', { oldValue, newValue })}>
      <Text variant="secondary" tabular>
        {oldValue}
      </Text>
      <Icon name="arrow-right" size={14} color="secondary" />
      <Text weight="semibold" tabular>
        {newValue}
      </Text>
    </Row>
  );
}

function ChangeRow({ label, children }: { label: ReactNode; children: ReactNode }) {
  return (
    <Row gap="md" align="flex-start">
      <Row gap="xs" style={{ maxWidth: '45%' }}>
        {typeof label === 'string' ? <Text color="secondary">{label}</Text> : label}
      </Row>
      <Column gap="none" flex>
        {children}
      </Column>
    </Row>
  );
}

function LineChangeRow({ change, currency }: { change: AmendmentLineChange; currency: string }) {
  const oldPrice = change.oldUnitPrice && formatPrice(change.oldUnitPrice, currency);
  const newPrice = change.newUnitPrice && formatPrice(change.newUnitPrice, currency);
  const label = (
    <>
      <ColourLabel name={change.colour} />
      <Text>· {change.size}</Text>
    </>
  );
  return (
    <ChangeRow label={label}>
      {change.oldQty !== change.newQty && (
        <ValueChange oldValue={formatNumber(change.oldQty)} newValue={formatNumber(change.newQty)} />
      )}
      {newPrice && newPrice !== oldPrice ? <ValueChange oldValue={oldPrice ?? '–'} newValue={newPrice} /> : null}
    </ChangeRow>
  );
}

/** The old and new values of everything that `amendment` changes. */
export function AmendmentChanges({ amendment }: { amendment: AmendmentRead }) {
  const { t } = useTranslation();
  // Holds an id rather than a flag, because list rows are recycled with their state.
  const [expandedId, setExpandedId] = useState<string>();
  const { currency, oldTotalAmount, newTotalAmount, lineChanges } = amendment;
  const visibleChanges = expandedId === amendment.id ? lineChanges : lineChanges.slice(0, COLLAPSED_LINE_COUNT);
  return (
    <Column gap="sm">
      {amendment.oldShipDate !== amendment.newShipDate && (
        <ChangeRow label={t('orderEditor.shipDate')}>
          <ValueChange oldValue={formatDate(amendment.oldShipDate)} newValue={formatDate(amendment.newShipDate)} />
        </ChangeRow>
      )}
      {amendment.oldTotalQty !== amendment.newTotalQty && (
        <ChangeRow label={t('amendments.quantity')}>
          <ValueChange oldValue={formatNumber(amendment.oldTotalQty)} newValue={formatPieces(amendment.newTotalQty)} />
        </ChangeRow>
      )}
      {oldTotalAmount !== null && newTotalAmount !== null && oldTotalAmount !== newTotalAmount && (
        <ChangeRow label={t('common.total')}>
          <ValueChange
            oldValue={formatAmount(oldTotalAmount, currency)}
            newValue={formatMoney(newTotalAmount, currency)}
          />
        </ChangeRow>
      )}
      {lineChanges.length > 0 && <Divider />}
      {visibleChanges.map((change) => (
        <LineChangeRow key={getCellKey(change)} change={change} currency={currency} />
      ))}
      {visibleChanges.length < lineChanges.length && (
        <Button
          variant="text"
          label={t('amendments.showAllLines', { lineCount: lineChanges.length })}
          onPress={() => setExpandedId(amendment.id)}
        />
      )}
    </Column>
  );
}
