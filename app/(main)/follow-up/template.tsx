import { useTranslation } from 'react-i18next';

import { QueryScreen } from '@/components/common/QueryView';
import { RoleGate } from '@/components/common/StateViews';
import { TemplateForm } from '@/components/follow-up/TemplateForm';
import { useFollowUpTemplate } from '@/hooks/follow-up/useFollowUp';

export default function FollowUpTemplateScreen() {
  const { t } = useTranslation();
  const query = useFollowUpTemplate();
  const title = t('followUpTemplate.title');
  return (
    <RoleGate roles={['admin']} title={title}>
      <QueryScreen title={title} query={query}>
        {(template) => <TemplateForm template={template} />}
      </QueryScreen>
    </RoleGate>
  );
}
