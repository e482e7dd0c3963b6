import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { Card } from '@/components/common/Card';
import type { IconName } from '@/components/common/Icon';
import { ShortcutGrid } from '@/components/common/ShortcutGrid';
import { useAccount } from '@/hooks/useAccount';
import type { en } from '@/i18n/locales/en';
import { hasRole, ROLES } from '@/lib/roles';
import type { Role } from '@/services/generated';

interface ModuleLink {
  name: keyof typeof en.home.shortcuts;
  icon: IconName;
  route: string;
  roles?: Role[];
}

const GROUPS: { title: 'salesGroup' | 'supplyGroup' | 'teamGroup'; links: ModuleLink[] }[] = [
  {
    title: 'salesGroup',
    links: [
      { name: 'samples', icon: 'hanger', route: '/samples' },
      { name: 'customers', icon: 'storefront-outline', route: '/parties?type=customer' },
      { name: 'followUp', icon: 'calendar-check-outline', route: '/follow-up' },
      { name: 'salesPlan', icon: 'target', route: '/sales-plan', roles: ['sales', 'finance'] },
      { name: 'tradeDocs', icon: 'file-document-outline', route: '/trade-docs', roles: ['sales', 'finance'] },
      { name: 'lettersOfCredit', icon: 'bank-outline', route: '/letters-of-credit', roles: ['sales', 'finance'] },
      { name: 'customs', icon: 'stamper', route: '/customs-contracts', roles: ['sales', 'finance'] },
    ],
  },
  {
    title: 'supplyGroup',
    links: [
      { name: 'suggestions', icon: 'cart-outline', route: '/supply?segment=suggestions' },
      { name: 'purchaseOrders', icon: 'truck-outline', route: '/supply?segment=purchase-orders' },
      { name: 'stock', icon: 'warehouse', route: '/supply?segment=stock' },
      { name: 'production', icon: 'factory', route: '/production' },
    ],
  },
  {
    title: 'teamGroup',
    links: [
      { name: 'tasks', icon: 'checkbox-marked-circle-outline', route: '/tasks' },
      { name: 'messages', icon: 'message-text-outline', route: '/messages' },
      { name: 'workLog', icon: 'notebook-outline', route: '/work-logs' },
      { name: 'baseData', icon: 'database-outline', route: '/base-data' },
    ],
  },
];

export function ModuleShortcuts() {
  const { t } = useTranslation();
  const { role } = useAccount().user;
  return GROUPS.map(({ title, links }) => (
    <Card key={title} title={t(`home.${title}`)}>
      <ShortcutGrid
        shortcuts={links
          .filter((link) => hasRole(role, link.roles ?? ROLES))
          .map(({ name, icon, route }) => ({
            label: t(`home.shortcuts.${name}`),
            icon,
            onPress: () => router.navigate(route),
          }))}
      />
    </Card>
  ));
}
