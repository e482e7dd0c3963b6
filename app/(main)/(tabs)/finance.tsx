import Big from 'big.js';
import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';

import { Card, CardLink, ListCard } from '@/components/common/Card';
import type { IconName } from '@/components/common/Icon';
import { ListRow } from '@/components/common/ListRow';
import { QueryView } from '@/components/common/QueryView';
import { Screen } from '@/components/common/Screen';
import { ScrollContent } from '@/components/common/ScrollContent';
import { type Shortcut, ShortcutGrid } from '@/components/common/ShortcutGrid';
import { RoleGate } from '@/components/common/StateViews';
import { Text } from '@/components/common/Text';
import { AgeingChart } from '@/components/finance/AgeingChart';
import { FinanceSummaryCard } from '@/components/finance/FinanceSummaryCard';
import { NewEntryMenu } from '@/components/finance/NewEntryMenu';
import { useFinanceSummary } from '@/hooks/finance/useReports';

const MIN_SINGLE_ROW_WIDTH = 370;

export default function FinanceScreen() {
  const { t } = useTranslation();
  return (
    <RoleGate roles={['finance']} title={t('tabs.finance')} isTab>
      <Screen title={t('tabs.finance')} isTab actions={<NewEntryMenu />}>
        <FinanceOverview />
      </Screen>
    </RoleGate>
  );
}

function buildShortcut(label: string, icon: IconName, path: string): Shortcut {
  return { label, icon, onPress: () => router.push(`/finance/${path}`) };
}

function FinanceOverview() {
  const { t } = useTranslation();
  const query = useFinanceSummary();
  const { width, fontScale } = useWindowDimensions();
  const isWide = width / fontScale >= MIN_SINGLE_ROW_WIDTH;
  const shortcuts = [
    buildShortcut(t('ledger.receivable.title'), 'tray-arrow-down', 'receivables'),
    buildShortcut(t('ledger.payable.title'), 'tray-arrow-up', 'payables'),
    buildShortcut(t('cashBook.shortcut'), 'book-open-outline', 'cash-book'),
    buildShortcut(t('payroll.title'), 'account-cash-outline', 'payroll'),
    buildShortcut(t('costs.title'), 'calculator-variant-outline', 'costs'),
  ];
  const reports = [
    buildShortcut(t('reports.sales'), 'chart-bar', 'reports/sales'),
    buildShortcut(t('reports.profit'), 'finance', 'reports/profit'),
    buildShortcut(t('reports.stock'), 'warehouse', 'reports/stock'),
  ];
  return (
    <ScrollContent>
      <QueryView query={query} isInline>
        {(summary) => <FinanceSummaryCard summary={summary} />}
      </QueryView>
      <Card>
        <ShortcutGrid shortcuts={shortcuts} columnCount={isWide ? shortcuts.length : 3} />
      </Card>
      {query.data && (
        <Card
          title={t('reports.ageing')}
          accessory={
            <CardLink
              label={t(isWide ? 'finance.daysOverdue' : 'costs.details')}
              onPress={() => router.push('/finance/reports/ageing')}
            />
          }
        >
          {Big(query.data.receivableAmount).gt(0) ? (
            <AgeingChart buckets={query.data.buckets} />
          ) : (
            <Text variant="secondary">{t('ledger.receivable.emptyTitle')}</Text>
          )}
        </Card>
      )}
      <ListCard>
        {reports.map(({ label, icon, onPress }) => (
          <ListRow key={label} title={label} icon={icon} onPress={onPress} />
        ))}
      </ListCard>
    </ScrollContent>
  );
}
