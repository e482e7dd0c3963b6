/** What the user can do from an order's screen: its `allowedActions`, and the screens of other modules. */
import type { OrderAction, OrderRead, Role } from '@/services/generated';

import { hasRole } from './roles';

export type OrderCommand =
  | OrderAction
  | 'review'
  | 'record_output'
  | 'amendments'
  | 'proforma'
  | 'status_report'
  | 'invoice'
  | 'packing_list'
  | 'assign_task';

const PRIMARY_COMMANDS: OrderCommand[] = ['review', 'submit', 'record_shipment', 'close', 'record_output', 'repeat'];
const SECONDARY_COMMANDS: OrderCommand[] = ['edit', 'withdraw', 'amend', 'repeat'];

/** Returns the available commands in menu order. */
export function listOrderCommands(order: OrderRead, role: Role): OrderCommand[] {
  const isAllowed = (action: OrderAction) => order.allowedActions.includes(action);
  const isOpen = order.stage === 'confirmed' || order.stage === 'in_production';
  const isActive = isOpen || order.stage === 'shipped';
  const hasDocumentRole = hasRole(role, ['sales', 'finance']);
  const availability: [OrderCommand, boolean][] = [
    ['review', order.approval?.allowedActions.includes('decide') ?? false],
    ['submit', isAllowed('submit')],
    ['edit', isAllowed('edit')],
    ['withdraw', isAllowed('withdraw')],
    ['record_shipment', isAllowed('record_shipment')],
    ['record_output', isOpen && hasRole(role, ['production'])],
    ['amend', isAllowed('amend')],
    ['amendments', order.amendmentCount > 0],
    ['edit_details', isAllowed('edit_details')],
    ['edit_bom', isAllowed('edit_bom')],
    ['proforma', hasDocumentRole && order.stage !== 'cancelled'],
    ['status_report', isActive],
    ['invoice', hasDocumentRole && isActive],
    ['packing_list', hasDocumentRole && isActive],
    ['assign_task', order.endedDate === null],
    ['repeat', isAllowed('repeat')],
    ['start_production', isAllowed('start_production')],
    ['mark_shipped', isAllowed('mark_shipped')],
    ['close', isAllowed('close')],
    ['cancel', isAllowed('cancel')],
  ];
  return availability.filter(([, isAvailable]) => isAvailable).map(([command]) => command);
}

/** Picks the likeliest next step, and one alternative, for the bottom bar. */
export function selectBarCommands(commands: readonly OrderCommand[]): {
  primary?: OrderCommand;
  secondary?: OrderCommand;
} {
  const primary = PRIMARY_COMMANDS.find((command) => commands.includes(command));
  const secondary = SECONDARY_COMMANDS.find((command) => command !== primary && commands.includes(command));
  return { primary, secondary };
}
