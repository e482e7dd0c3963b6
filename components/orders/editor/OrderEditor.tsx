import { useFocusEffect } from 'expo-router';
import { type ReactNode, useCallback, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { BackHandler, Keyboard } from 'react-native';

import { Button } from '@/components/common/Button';
import { Card } from '@/components/common/Card';
import { Stepper } from '@/components/common/Stepper';
import { CurrencyFields } from '@/components/form/CurrencyFields';
import { useChosenParty } from '@/hooks/base-data/useChosenParty';
import { useCustomerTerms } from '@/hooks/orders/useCustomerTerms';
import { useSaveOrder } from '@/hooks/orders/useSaveOrder';
import { useChosenSample } from '@/hooks/samples/useSamples';
import { useAccount } from '@/hooks/useAccount';
import { useForm } from '@/hooks/useForm';
import { useLastExchangeRate } from '@/hooks/useLastExchangeRate';
import { useSizeMatrix } from '@/hooks/useSizeMatrix';
import { buildOrderSchema, type OrderFormValues } from '@/lib/order-form';
import { applyPricing } from '@/lib/order-pricing';
import type { MatrixAxes, MatrixLine } from '@/lib/size-matrix';
import { joinDetails } from '@/lib/units';
import type { OrderRead } from '@/services/generated';

import { MatrixFormScreen, type MatrixFormScreenHandle } from '../MatrixFormScreen';
import { PriceFields } from './PriceFields';
import { QuantitiesCard, validateOrderMatrix } from './QuantitiesCard';
import { RunningTotal } from './RunningTotal';
import { StyleStep } from './StyleStep';
import { TermsStep } from './TermsStep';

const STYLE_STEP = 0;
const QUANTITIES_STEP = 1;
const TERMS_STEP = 2;

interface OrderEditorProps {
  title: string;
  initialValues: OrderFormValues;
  initialMatrix: MatrixAxes & { lines?: readonly MatrixLine[] };
  /** The draft to update. Without it, the editor creates an order. */
  draft?: OrderRead;
  repeatOf?: OrderRead;
  /** Icon buttons at the right of the title, on the first step. */
  actions?: ReactNode;
}

/** Creates or edits a draft in three steps: customer and style, quantities and prices, terms. */
export function OrderEditor({ title, initialValues, initialMatrix, draft, repeatOf, actions }: OrderEditorProps) {
  const { t } = useTranslation();
  const { baseCurrency } = useAccount().company;
  const getLastExchangeRate = useLastExchangeRate();
  const saveOrder = useSaveOrder(draft);
  const matrix = useSizeMatrix(initialMatrix);
  const screenRef = useRef<MatrixFormScreenHandle>(null);
  const [stepIndex, setStepIndex] = useState(STYLE_STEP);
  const [shouldSubmit, setShouldSubmit] = useState(false);
  const form = useForm({
    schema: buildOrderSchema(baseCurrency),
    initialValues,
    onSubmit: async ({ unitPrice: _unitPrice, ...fields }, pricing) => {
      const { colours, sizes } = matrix.store.getState();
      const lines = applyPricing(matrix.getLines(), pricing);
      const body = { ...fields, repeatOfId: repeatOf?.id, colours: [...colours], sizes: [...sizes], lines };
      await saveOrder(body, shouldSubmit, matrix.markSaved);
    },
  });
  const { values } = form;
  const customer = useChosenParty(values.customerId);
  const sample = useChosenSample(values.sampleId);
  const { prefillTerms, sourceOrderNo } = useCustomerTerms(form, !draft && !repeatOf);
  const styleTitle = sample && `${sample.styleNo} ${sample.name}`;
  const canReturnToStep = stepIndex > STYLE_STEP && !form.isLocked && !form.isSubmitting;

  const openStep = useCallback(
    (index: number) => {
      Keyboard.dismiss();
      matrix.selectCell(null);
      setStepIndex(index);
    },
    [matrix],
  );

  useFocusEffect(
    useCallback(() => {
      const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
        if (canReturnToStep) openStep(stepIndex - 1);
        return canReturnToStep;
      });
      return () => subscription.remove();
    }, [canReturnToStep, openStep, stepIndex]),
  );

  function completeStyleStep(): void {
    const isCustomerValid = form.validateFields(['customerId', 'customerPoNo']);
    const areDatesValid = form.validateFields(['orderDate', 'shipDate']);
    if (!isCustomerValid) return screenRef.current?.scrollToTop();
    if (!areDatesValid) return screenRef.current?.scrollToEnd();
    const currency = values.currency || customer?.currency || baseCurrency;
    form.setValues({ currency, exchangeRate: values.exchangeRate || getLastExchangeRate(currency) });
    openStep(QUANTITIES_STEP);
  }

  function completeQuantitiesStep(): void {
    matrix.selectCell(null);
    if (!validateOrderMatrix(matrix)) return;
    // A long matrix pushes these fields and their errors out of view.
    if (!form.validateFields(['unitPrice', 'exchangeRate'])) return screenRef.current?.scrollToEnd();
    prefillTerms();
    openStep(TERMS_STEP);
  }

  function saveForm(withSubmission: boolean): void {
    Keyboard.dismiss();
    setShouldSubmit(withSubmission);
    form.submit();
  }

  function renderFooter(): ReactNode {
    if (stepIndex === STYLE_STEP) return <Button flex label={t('common.next')} onPress={completeStyleStep} />;
    if (stepIndex === QUANTITIES_STEP) {
      return (
        <>
          <RunningTotal matrix={matrix} pricing={values} currency={values.currency} />
          <Button flex label={t('common.next')} onPress={completeQuantitiesStep} />
        </>
      );
    }
    if (form.isLocked)
      return <Button flex label={t('common.retry')} isLoading={form.isSubmitting} onPress={form.submit} />;
    return (
      <>
        <Button
          flex
          variant="outline"
          label={t('orderEditor.saveDraft')}
          isLoading={form.isSubmitting && !shouldSubmit}
          disabled={form.isSubmitting && shouldSubmit}
          onPress={() => saveForm(false)}
        />
        <Button
          flex
          label={t('orderEditor.submit')}
          isLoading={form.isSubmitting && shouldSubmit}
          disabled={form.isSubmitting && !shouldSubmit}
          onPress={() => saveForm(true)}
        />
      </>
    );
  }

  const stepLabels = [t('orderEditor.steps.style'), t('orderEditor.steps.quantities'), t('orderEditor.steps.terms')];
  return (
    <MatrixFormScreen
      ref={screenRef}
      matrix={matrix}
      form={form}
      title={title}
      actions={stepIndex === STYLE_STEP && actions}
      header={
        <Stepper
          labels={stepLabels}
          currentIndex={stepIndex}
          onSelect={(index) => canReturnToStep && openStep(index)}
        />
      }
      onBack={canReturnToStep ? () => openStep(stepIndex - 1) : undefined}
      scrollKey={stepIndex}
      footerButton={renderFooter()}
    >
      {stepIndex === STYLE_STEP && (
        <StyleStep form={form} matrix={matrix} repeatOfOrderNo={repeatOf?.orderNo ?? draft?.repeatOfOrderNo} />
      )}
      {stepIndex === QUANTITIES_STEP && (
        <>
          <QuantitiesCard title={styleTitle ?? t('orderEditor.coloursAndSizes')} matrix={matrix} />
          <Card>
            <PriceFields
              matrix={matrix}
              currency={values.currency}
              pricing={values}
              unitPriceField={form.getField('unitPrice')}
              onChange={form.setValues}
            />
          </Card>
          <Card>
            <CurrencyFields currency={form.getField('currency')} exchangeRate={form.getField('exchangeRate')} />
          </Card>
        </>
      )}
      {stepIndex === TERMS_STEP && (
        <TermsStep
          form={form}
          matrix={matrix}
          description={joinDetails(customer?.name, styleTitle)}
          sourceOrderNo={sourceOrderNo}
        />
      )}
    </MatrixFormScreen>
  );
}
