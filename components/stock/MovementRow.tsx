import Big from 'big.js';
import { t } from 'i18next';
import { useTranslation } from 'react-i18next';

import { AmountRow } from '@/components/common/AmountRow';
import { type IconName, IconTile } from '@/components/common/Icon';
import { formatDate } from '@/lib/dates';
import { formatSignedNumber } from '@/lib/figures';
import { formatNumber } from '@/lib/numbers';
import { joinDetails } from '@/lib/units';
import type { MovementType, StockMovementRead } from '@/services/generated';

const ICONS: Record<MovementType, IconName> = {
  receive: 'tray-arrow-down',
  issue: 'tray-arrow-up',
  return: 'keyboard-return',
  adjust: 'scale-balance',
};

export function getMovementTitle(movement: StockMovementRead): string {
  return t(movement.reversalOfId ? `stock.reversals.${movement.type}` : `stock.types.${movement.type}`);
}

export function MovementRow({ movement, onPress }: { movement: StockMovementRead; onPress: () => void }) {
  const { t } = useTranslation();
  const title = getMovementTitle(movement);
  const isCancelled = movement.isReversed || movement.reversalOfId !== null;
  const isInbound = Big(movement.qty).gt(0);
  const tone = isInbound ? 'success' : 'warning';
  const qtyColor = isInbound ? 'success' : 'text';
  return (
    <AmountRow
      leading={
        <IconTile
          name={movement.reversalOfId ? 'undo-variant' : ICONS[movement.type]}
          tone={isCancelled ? 'neutral' : tone}
          size={36}
        />
      }
      title={joinDetails(title, movement.orderNo ?? movement.poNo)}
      subtitle={joinDetails(
        formatDate(movement.date),
        movement.isReversed && t('stock.reversed'),
        movement.reason || movement.userName,
      )}
      amount={formatSignedNumber(movement.qty)}
      amountColor={isCancelled ? 'secondary' : qtyColor}
      detail={t('stock.balanceQty', { qty: formatNumber(movement.onHandAfter) })}
      onPress={onPress}
    />
  );
}
