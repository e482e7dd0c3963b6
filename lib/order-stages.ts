import type { OrderStage } from '@/services/generated';

/** The stages in which an order takes material, output, invoices and receivables. */
export const ACTIVE_STAGES: OrderStage[] = ['confirmed', 'in_production', 'shipped'];
