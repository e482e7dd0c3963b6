import { useTranslation } from 'react-i18next';

import { OptionSheet } from '@/components/common/OptionSheet';
import type { SheetControl } from '@/components/common/Sheet';
import { ROLES } from '@/lib/roles';
import type { Role } from '@/services/generated';

export function RoleSheet(props: SheetControl & { title: string; value?: Role; onSelect: (role: Role) => void }) {
  const { t } = useTranslation();
  const options = ROLES.map((role) => ({
    value: role,
    label: t(`roles.${role}`),
    description: t(`staff.roleDescriptions.${role}`),
  }));
  return <OptionSheet {...props} options={options} />;
}
