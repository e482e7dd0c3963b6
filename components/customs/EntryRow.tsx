import { useTranslation } from 'react-i18next';

import { AmountRow } from '@/components/common/AmountRow';
import { type IconName, IconTile } from '@/components/common/Icon';
import { describeEntry } from '@/lib/customs';
import { formatDate } from '@/lib/dates';
import { joinDetails } from '@/lib/units';
import type { CustomsEntryKind, CustomsEntryRead } from '@/services/generated';

const KIND_ICONS: Record<CustomsEntryKind, IconName> = {
  usage: 'content-cut',
  export: 'ferry',
  carried_forward: 'arrow-right-top',
  sold_domestically: 'storefront-outline',
  re_exported: 'keyboard-return',
  destroyed: 'delete-outline',
};

export function EntryRow({ entry, onPress }: { entry: CustomsEntryRead; onPress?: () => void }) {
  const { t } = useTranslation();
  const { name, qty } = describeEntry(entry);
  const isVoided = entry.voidedAt !== null;
  const note = isVoided ? t('customs.voidedBecause', { reason: entry.voidReason }) : entry.declarationNo;
  return (
    <AmountRow
      leading={<IconTile name={KIND_ICONS[entry.kind]} tone={isVoided ? 'neutral' : 'brand'} />}
      title={name}
      subtitle={[joinDetails(t(`customs.kinds.${entry.kind}`), formatDate(entry.date)), note]
        .filter(Boolean)
        .join('\n')}
      amount={qty}
      isVoided={isVoided}
      onPress={isVoided ? undefined : onPress}
    />
  );
}
