import type Big from 'big.js';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { BaseTextInput } from '@/components/common/BaseTextInput';
import { Card, Divider } from '@/components/common/Card';
import { Chip } from '@/components/common/Chip';
import { MetricRow } from '@/components/common/Metrics';
import { Column, Row } from '@/components/common/Stack';
import { Text } from '@/components/common/Text';
import { useInputBoxStyle } from '@/components/form/FieldFrame';
import { GroupError } from '@/components/form/GroupError';
import type { FieldProps, Form } from '@/hooks/useForm';
import { allocateInOrder, type AllocationLine, sumTypedAmounts } from '@/lib/allocations';
import { formatDate } from '@/lib/dates';
import { getLossColor } from '@/lib/figures';
import { formatAmount } from '@/lib/numbers';
import { spacing } from '@/lib/tokens';
import { joinDetails } from '@/lib/units';
import type { LedgerEntryRow } from '@/services/generated';

interface AllocationCardProps {
  /** `lines` is null while the payment follows the default, oldest first. */
  form: Pick<Form<{ lines: AllocationLine[] | null }>, 'getNestedField'>;
  entries: LedgerEntryRow[];
  total: Big;
  currency: string;
  /** Whether the unallocated part is held as the deposit of a document. */
  isDeposit?: boolean;
}

export function AllocationCard({ form, entries, total, currency, isDeposit }: AllocationCardProps) {
  const { t } = useTranslation();
  const field = form.getNestedField<AllocationLine[] | null>('lines');
  const lines = field.value
    ? entries.map(({ id, openAmount }) => ({
        entryId: id,
        openAmount,
        amount: field.value?.find((line) => line.entryId === id)?.amount ?? '',
      }))
    : allocateInOrder(total, entries);
  const allocatedAmount = sumTypedAmounts(lines.map((line) => line.amount));
  const remainder = total.minus(allocatedAmount);

  if (entries.length === 0) {
    return (
      <Card title={t('payments.allocation')}>
        <Text variant="secondary">
          {isDeposit ? t('payments.heldAsDeposit') : t('payments.nothingOpen', { currency })}
        </Text>
      </Card>
    );
  }
  return (
    <Card
      title={t('payments.allocation')}
      accessory={
        <View style={styles.chip}>
          <Chip label={t('payments.oldestFirst')} isSelected={!field.value} onPress={() => field.onChange(null)} />
        </View>
      }
    >
      {entries.map((entry, index) => (
        <AllocationLineField
          key={entry.id}
          entry={entry}
          value={lines[index]?.amount ?? ''}
          error={form.getNestedField(`lines.${index}.amount`).error}
          onChange={(amount) =>
            field.onChange(lines.map((line) => (line.entryId === entry.id ? { ...line, amount } : line)))
          }
        />
      ))}
      <Divider />
      <MetricRow
        metrics={[
          { label: t('ledger.allocatedAmount'), value: formatAmount(allocatedAmount, currency) },
          {
            label: t(isDeposit ? 'payments.deposit' : 'ledger.unallocated'),
            value: formatAmount(remainder, currency),
            color: getLossColor(remainder),
          },
        ]}
      />
      <GroupError message={field.error} />
    </Card>
  );
}

function AllocationLineField({ entry, value, onChange, error }: FieldProps<string> & { entry: LedgerEntryRow }) {
  const { t } = useTranslation();
  const boxStyle = useInputBoxStyle(error !== undefined);
  const isOverdue = entry.overdueDays > 0;
  return (
    <Column gap="xs">
      <Text weight="semibold">{joinDetails(entry.entryNo, entry.orderNo ?? entry.poNo)}</Text>
      <Row>
        <Column gap="none" flex>
          <Text variant="caption">
            {t('payments.openAmount', { amount: formatAmount(entry.openAmount, entry.currency) })}
          </Text>
          <Text variant="caption" color={isOverdue ? 'danger' : 'secondary'}>
            {isOverdue
              ? t('ledger.daysOverdue', { count: entry.overdueDays })
              : t('ledger.dueOn', { date: formatDate(entry.dueDate) })}
          </Text>
        </Column>
        <View style={[boxStyle, styles.inputBox]}>
          <BaseTextInput
            aria-label={t('payments.allocateTo', { number: entry.entryNo })}
            inputMode="decimal"
            selectTextOnFocus
            placeholder="0"
            value={value}
            onChange={onChange}
            style={styles.input}
          />
        </View>
      </Row>
      <GroupError message={error} />
    </Column>
  );
}

const styles = StyleSheet.create({
  chip: { marginVertical: -spacing.sm },
  inputBox: { width: '42%' },
  input: { textAlign: 'right' },
});
