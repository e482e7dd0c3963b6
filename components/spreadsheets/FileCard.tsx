import { useTranslation } from 'react-i18next';

import { Button } from '@/components/common/Button';
import { Card } from '@/components/common/Card';
import { IconTile } from '@/components/common/Icon';
import { Row } from '@/components/common/Stack';
import { Text } from '@/components/common/Text';
import { useIsNarrowScreen } from '@/hooks/useIsNarrowScreen';

export function FileCard({ name, onChange }: { name: string; onChange?: () => void }) {
  const { t } = useTranslation();
  const isNarrow = useIsNarrowScreen();
  return (
    <Card>
      <Row gap="md">
        {!isNarrow && <IconTile name="file-table-outline" tone="success" />}
        <Text weight="semibold" numberOfLines={2} flex>
          {name}
        </Text>
        {onChange && <Button compact variant="text" label={t('spreadsheets.change')} onPress={onChange} />}
      </Row>
    </Card>
  );
}
