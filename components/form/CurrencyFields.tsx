import { useTranslation } from 'react-i18next';

import { useAccount } from '@/hooks/useAccount';
import type { FieldProps } from '@/hooks/useForm';
import { useLastExchangeRate } from '@/hooks/useLastExchangeRate';
import { CURRENCIES } from '@/lib/currencies';

import { FieldRow } from './FieldFrame';
import { PickerField, type PickerFrameProps } from './PickerField';
import { DecimalField } from './TextField';

export function CurrencyPickerField(props: FieldProps<string> & PickerFrameProps) {
  const { t } = useTranslation();
  const options = CURRENCIES.map((currency) => ({
    value: currency,
    label: currency,
    description: t(`currencies.${currency}`),
  }));
  return <PickerField<string> {...props} options={options} />;
}

interface CurrencyFieldsProps {
  currency: FieldProps<string>;
  exchangeRate: FieldProps<string>;
  isCurrencyFixed?: boolean;
}

/** A document's currency and, when it is foreign, its exchange rate. Choosing one prefills the last rate used. */
export function CurrencyFields({ currency, exchangeRate, isCurrencyFixed }: CurrencyFieldsProps) {
  const { t } = useTranslation();
  const { baseCurrency } = useAccount().company;
  const getLastExchangeRate = useLastExchangeRate();
  return (
    <FieldRow>
      <CurrencyPickerField
        {...currency}
        flex
        label={t('common.currency')}
        disabled={isCurrencyFixed}
        onChange={(value) => {
          currency.onChange(value);
          exchangeRate.onChange(getLastExchangeRate(value));
        }}
      />
      {currency.value !== '' && currency.value !== baseCurrency && (
        <DecimalField
          {...exchangeRate}
          flex
          label={t('common.exchangeRate')}
          hint={t('common.exchangeRateHint', { baseCurrency, currency: currency.value })}
        />
      )}
    </FieldRow>
  );
}
