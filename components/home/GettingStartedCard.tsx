import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/common/Button';
import { Card } from '@/components/common/Card';
import { IconTile } from '@/components/common/Icon';
import { Column, Row } from '@/components/common/Stack';
import { Text } from '@/components/common/Text';
import { useHasRole } from '@/hooks/useAccount';

export function GettingStartedCard() {
  const { t } = useTranslation();
  const canCreate = useHasRole('sales');
  return (
    <Card>
      <Row gap="md">
        <IconTile name="flag-checkered" size={48} />
        <Column gap="none" flex>
          <Text variant="title">{t('home.emptyTitle')}</Text>
          <Text variant="secondary">{t('home.emptyMessage')}</Text>
        </Column>
      </Row>
      {canCreate && (
        <Row>
          <Button
            flex
            compact
            label={t('baseData.customer.add')}
            onPress={() => router.push('/parties/new?type=customer')}
          />
          <Button
            flex
            compact
            variant="outline"
            label={t('home.actions.newSample.title')}
            onPress={() => router.push('/samples/new')}
          />
        </Row>
      )}
    </Card>
  );
}
