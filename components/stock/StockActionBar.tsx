import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { ActionSheet } from '@/components/common/ActionMenu';
import { Button, IconButton } from '@/components/common/Button';
import { BottomBar } from '@/components/common/Screen';
import { useHasRole } from '@/hooks/useAccount';
import { useDisclosure } from '@/hooks/useDisclosure';
import { useIsNarrowScreen } from '@/hooks/useIsNarrowScreen';

/** The bottom bar that opens the stock forms. Renders nothing for a role that cannot write stock. */
export function StockActionBar({ materialId }: { materialId?: string }) {
  const { t } = useTranslation();
  const sheet = useDisclosure();
  const isNarrow = useIsNarrowScreen();
  const canWrite = useHasRole('warehouse');
  const openForm = (name: string) =>
    router.push({ pathname: `/stock/${name}`, params: materialId ? { materialId } : {} });
  if (!canWrite) return null;
  return (
    <BottomBar>
      <IconButton icon="dots-horizontal" label={t('stock.otherEntries')} onPress={sheet.open} />
      <Button
        flex
        variant="outline"
        icon={isNarrow ? undefined : 'tray-arrow-down'}
        label={t('stock.types.receive')}
        onPress={() => openForm('receive')}
      />
      <Button
        flex
        icon={isNarrow ? undefined : 'tray-arrow-up'}
        label={t('stock.types.issue')}
        onPress={() => openForm('issue')}
      />
      <ActionSheet
        {...sheet}
        title={t('stock.otherEntries')}
        actions={[
          !materialId && {
            icon: 'clipboard-list-outline',
            label: t('stock.orderIssue.title'),
            description: t('stock.orderIssue.description'),
            onPress: () => openForm('issue-order'),
          },
          {
            icon: 'keyboard-return',
            label: t('stock.return.title'),
            description: t('stock.return.description'),
            onPress: () => openForm('return'),
          },
          {
            icon: 'scale-balance',
            label: t('stock.adjust.title'),
            description: t('stock.adjust.description'),
            onPress: () => openForm('adjust'),
          },
        ]}
      />
    </BottomBar>
  );
}
