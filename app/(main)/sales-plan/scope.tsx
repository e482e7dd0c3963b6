import { useTranslation } from 'react-i18next';

import { Screen } from '@/components/common/Screen';
import { EditTargetsButton, PlanView } from '@/components/sales-plan/PlanView';
import { YearSelector } from '@/components/sales-plan/YearSelector';
import { usePlanParams, useSalesPlan } from '@/hooks/sales-plan/useSalesPlan';

/** The plan of one customer or merchandiser. */
export default function ScopePlanScreen() {
  const { t } = useTranslation();
  const { year, scope } = usePlanParams();
  const scopeName = useSalesPlan(year, scope).data?.scopeName;
  return (
    <Screen title={scopeName ?? t('salesPlan.title')} actions={<EditTargetsButton />} header={<YearSelector />}>
      <PlanView />
    </Screen>
  );
}
