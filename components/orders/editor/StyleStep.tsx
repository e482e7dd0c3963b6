import { useTranslation } from 'react-i18next';

import { ColourLabel } from '@/components/base-data/ColourLabel';
import { PartyPickerField } from '@/components/base-data/PickerFields';
import { Card } from '@/components/common/Card';
import { Chip, ChipBar } from '@/components/common/Chip';
import { Column, Row } from '@/components/common/Stack';
import { StyleThumbnail } from '@/components/common/StyleThumbnail';
import { Text } from '@/components/common/Text';
import { DateField } from '@/components/form/DateField';
import { SwitchField } from '@/components/form/SwitchField';
import { TextField } from '@/components/form/TextField';
import { SamplePickerField } from '@/components/samples/SamplePickerField';
import { useChosenSample } from '@/hooks/samples/useSamples';
import { useToday } from '@/hooks/useAccount';
import type { Form } from '@/hooks/useForm';
import type { SizeMatrix } from '@/hooks/useSizeMatrix';
import { shiftDate } from '@/lib/dates';
import type { OrderFormValues } from '@/lib/order-form';
import { joinDetails } from '@/lib/units';
import type { SampleSummary } from '@/services/generated';

const COMMON_LEAD_DAYS = [45, 60, 90, 120];

interface StyleStepProps {
  form: Form<OrderFormValues>;
  matrix: SizeMatrix;
  /** The number of the order that this one repeats. */
  repeatOfOrderNo: string | null | undefined;
}

function SamplePreview({ sample }: { sample: SampleSummary }) {
  return (
    <Row gap="md">
      <StyleThumbnail photoId={sample.coverPhotoId} />
      <Column gap="xs" flex>
        <Row gap="md" wrap style={{ rowGap: 0 }}>
          {sample.colours.map((colour) => (
            <ColourLabel key={colour} name={colour} />
          ))}
        </Row>
        <Text variant="secondary" numberOfLines={2}>
          {joinDetails(...sample.sizes)}
        </Text>
      </Column>
    </Row>
  );
}

export function StyleStep({ form, matrix, repeatOfOrderNo }: StyleStepProps) {
  const { t } = useTranslation();
  const today = useToday();
  const sample = useChosenSample(form.values.sampleId);
  const { customerId, orderDate, shipDate, unitPrice } = form.values;

  function changeCustomer(newCustomerId: string): void {
    // Once a price is typed, its currency stays.
    form.setValues({ customerId: newCustomerId, ...(unitPrice === '' && { currency: '', exchangeRate: '' }) });
  }

  function applySample({ colours, sizes, customerId: sampleCustomerId }: SampleSummary): void {
    const lines = matrix.getLines();
    matrix.setAxes({
      colours: [...new Set([...colours, ...lines.map((line) => line.colour)])],
      sizes: [...new Set([...sizes, ...lines.map((line) => line.size)])],
    });
    if (sampleCustomerId && customerId === '') changeCustomer(sampleCustomerId);
  }

  return (
    <>
      {repeatOfOrderNo ? (
        <Card title={t('orderEditor.repeatOf', { orderNo: repeatOfOrderNo })}>
          <SwitchField
            {...form.getField('skipSampleApprovals')}
            label={t('orderEditor.skipSampleApprovals')}
            hint={t('orderEditor.skipSampleApprovalsHint')}
          />
        </Card>
      ) : null}
      <Card>
        <SamplePickerField
          {...form.getField('sampleId')}
          label={t('orderEditor.style')}
          hint={sample ? undefined : t('orderEditor.styleHint')}
          onSelect={applySample}
          isOptional
        />
        {sample && <SamplePreview sample={sample} />}
        <PartyPickerField
          {...form.getField('customerId')}
          type="customer"
          label={t('orderEditor.customer')}
          onChange={changeCustomer}
        />
        <TextField
          {...form.getField('customerPoNo')}
          label={t('orderEditor.customerPoNo')}
          autoCapitalize="characters"
          autoCorrect={false}
          isOptional
        />
      </Card>
      <Card>
        <Column gap="xs">
          <DateField
            {...form.getField('shipDate')}
            label={t('orderEditor.shipDate')}
            minDate={orderDate}
            shortcuts={[]}
          />
          <ChipBar>
            {COMMON_LEAD_DAYS.map((dayCount) => (
              <Chip
                key={dayCount}
                label={t('orderEditor.leadDays', { dayCount })}
                isSelected={shipDate === shiftDate(orderDate, dayCount)}
                onPress={() => form.setValues({ shipDate: shiftDate(orderDate, dayCount) })}
              />
            ))}
          </ChipBar>
        </Column>
        <DateField
          {...form.getField('orderDate')}
          label={t('orderEditor.orderDate')}
          maxDate={shipDate !== '' && shipDate < today ? shipDate : today}
        />
      </Card>
    </>
  );
}
