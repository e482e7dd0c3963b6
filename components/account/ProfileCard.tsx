import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Avatar } from '@/components/common/Avatar';
import { IconButton } from '@/components/common/Button';
import { Card } from '@/components/common/Card';
import { Column, Row } from '@/components/common/Stack';
import { Text } from '@/components/common/Text';
import { useAccount } from '@/hooks/useAccount';
import { useDisclosure } from '@/hooks/useDisclosure';
import { spacing } from '@/lib/tokens';
import { joinDetails } from '@/lib/units';

import { ProfileSheet } from './ProfileSheet';

export function ProfileCard() {
  const { t } = useTranslation();
  const { user, company } = useAccount();
  const sheet = useDisclosure();
  return (
    <Card>
      <Row gap="md">
        <Avatar name={user.name} size={56} />
        <Column gap="none" flex>
          <Row gap="md">
            <Text variant="header" flex>
              {user.name}
            </Text>
            <View style={styles.editButton}>
              <IconButton
                icon="pencil-outline"
                color="secondary"
                label={t('account.editProfile')}
                onPress={sheet.open}
              />
            </View>
          </Row>
          <Text variant="secondary">{joinDetails(company.name, t(`roles.${user.role}`))}</Text>
          <Text variant="secondary" numberOfLines={1}>
            {user.email}
          </Text>
        </Column>
      </Row>
      {sheet.isOpen && <ProfileSheet close={sheet.close} />}
    </Card>
  );
}

const styles = StyleSheet.create({ editButton: { margin: -spacing.md } });
