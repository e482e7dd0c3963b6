import { useTranslation } from 'react-i18next';

import { QueryScreen } from '@/components/common/QueryView';
import { RoleGate } from '@/components/common/StateViews';
import { TargetsForm } from '@/components/sales-plan/TargetsForm';
import { usePlanParams, useSalesPlan } from '@/hooks/sales-plan/useSalesPlan';

export default function SalesTargetsScreen() {
  const { t } = useTranslation();
  const { year, scope } = usePlanParams();
  const query = useSalesPlan(year, scope);
  const title = t('salesPlan.targetsTitle', { year });
  return (
    <RoleGate roles={['admin']} title={title}>
      <QueryScreen title={title} query={query}>
        {/* Saving replaces the whole year, so the form restarts if newer targets arrive. */}
        {(plan) => (
          <TargetsForm
            key={plan.months.map((month) => `${month.targetAmount}/${month.targetQty}`).join()}
            plan={plan}
            scope={scope}
          />
        )}
      </QueryScreen>
    </RoleGate>
  );
}
