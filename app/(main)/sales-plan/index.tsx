import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Screen } from '@/components/common/Screen';
import { SegmentedControl } from '@/components/common/SegmentedControl';
import { RoleGate } from '@/components/common/StateViews';
import { PlanBreakdownView } from '@/components/sales-plan/PlanBreakdownView';
import { EditTargetsButton, PlanView } from '@/components/sales-plan/PlanView';
import { YearSelector } from '@/components/sales-plan/YearSelector';

const SEGMENTS = ['company', 'customer', 'owner'] as const;

export default function SalesPlanScreen() {
  const { t } = useTranslation();
  const [segment, setSegment] = useState<(typeof SEGMENTS)[number]>('company');
  const options = SEGMENTS.map((value) => ({ value, label: t(`salesPlan.scopes.${value}`) }));
  return (
    <RoleGate roles={['sales', 'finance']} title={t('salesPlan.title')}>
      <Screen
        title={t('salesPlan.title')}
        actions={segment === 'company' && <EditTargetsButton />}
        header={
          <>
            <SegmentedControl options={options} value={segment} onChange={setSegment} />
            <YearSelector />
          </>
        }
      >
        {segment === 'company' ? <PlanView /> : <PlanBreakdownView groupBy={segment} />}
      </Screen>
    </RoleGate>
  );
}
