import { useQuery } from '@tanstack/react-query';
import { useState } from 'react';

import type { Form } from '@/hooks/useForm';
import { getOrderTerms, type OrderFormValues } from '@/lib/order-form';
import type { OrderStage } from '@/services/generated';
import { listOrdersOptions } from '@/services/generated/@tanstack/react-query.gen';

import { useOrder } from './useOrders';

const CONFIRMED_STAGES: OrderStage[] = ['confirmed', 'in_production', 'shipped', 'closed'];

/** Prefills the terms of a new order from the confirmed order of the same customer that ships last. */
export function useCustomerTerms(form: Form<OrderFormValues>, isEnabled: boolean) {
  const { customerId } = form.values;
  const page = useQuery({
    ...listOrdersOptions({ query: { customerId, stage: CONFIRMED_STAGES, descending: true, limit: 1 } }),
    enabled: isEnabled && customerId !== '',
  }).data;
  const latestOrder = useOrder(page?.items[0]?.id ?? '').data;
  const [prefill, setPrefill] = useState<{ customerId: string; orderNo: string | undefined }>();

  /** Has an effect once per customer, so that returning to the terms keeps the user's changes. */
  function prefillTerms(): void {
    if (!isEnabled || prefill?.customerId === customerId) return;
    form.setValues(getOrderTerms(latestOrder));
    setPrefill({ customerId, orderNo: latestOrder?.orderNo });
  }

  return { prefillTerms, sourceOrderNo: prefill?.orderNo };
}
