import { router, useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { Linking } from 'react-native';

import { ArchiveButton } from '@/components/base-data/ArchiveButton';
import { Avatar } from '@/components/common/Avatar';
import { Button } from '@/components/common/Button';
import { Card, ListCard } from '@/components/common/Card';
import { DetailRow, ListRow } from '@/components/common/ListRow';
import { QueryView } from '@/components/common/QueryView';
import { BottomBar, Screen } from '@/components/common/Screen';
import { ScrollContent } from '@/components/common/ScrollContent';
import { Column, Row } from '@/components/common/Stack';
import { StatusTag } from '@/components/common/StatusTag';
import { Text } from '@/components/common/Text';
import { usePartyOrOfflineCopy } from '@/hooks/base-data/usePartyOrOfflineCopy';
import { useHasRole } from '@/hooks/useAccount';
import { showSnackbar } from '@/services/feedback';
import { type PartyRead, updateParty } from '@/services/generated';

export default function PartyScreen() {
  const { t } = useTranslation();
  const query = usePartyOrOfflineCopy(useLocalSearchParams<{ id: string }>().id);
  return (
    <Screen title={query.data ? t(`baseData.${query.data.type}.name`) : t('baseData.title')}>
      <QueryView query={query}>{(party) => <PartyDetail party={party} />}</QueryView>
    </Screen>
  );
}

function PartyDetail({ party }: { party: PartyRead }) {
  const { t } = useTranslation();
  const isAdmin = useHasRole('admin');
  const hasContact = Boolean(party.contactName || party.email || party.phone || party.address);
  const canSeeLedger = useHasRole('finance');
  const isCustomer = party.type === 'customer';
  const openLink = (url: string) => Linking.openURL(url).catch(() => showSnackbar(t('baseData.noAppForLink')));
  return (
    <>
      <ScrollContent>
        <Card>
          <Row gap="md">
            <Avatar name={party.name} size={52} />
            <Column gap="none" flex>
              <Text variant="header">{party.name}</Text>
              {party.country ? <Text variant="secondary">{party.country}</Text> : null}
            </Column>
            {party.archived && <StatusTag tone="neutral" label={t('baseData.archived')} />}
          </Row>
          <DetailRow label={t('common.currency')} value={party.currency} />
          <DetailRow label={t('baseData.paymentTerms')} value={t('baseData.days', { count: party.paymentTermsDays })} />
        </Card>
        {hasContact && (
          <Card title={t('baseData.contact')}>
            <DetailRow label={t('baseData.contactName')} value={party.contactName} />
            <DetailRow
              label={t('account.email')}
              value={party.email}
              onPress={() => openLink(`mailto:${party.email}`)}
            />
            <DetailRow
              label={t('account.phone')}
              value={party.phone}
              onPress={() => openLink(`tel:${party.phone.replace(/[^\d+]/g, '')}`)}
            />
            <DetailRow label={t('account.address')} value={party.address} />
          </Card>
        )}
        {(isCustomer || canSeeLedger) && (
          <ListCard>
            {isCustomer && (
              <ListRow
                icon="clipboard-text-outline"
                title={t('baseData.customerOrders')}
                onPress={() => router.navigate(`/orders?customerId=${party.id}`)}
              />
            )}
            {canSeeLedger && (
              <ListRow
                icon="cash-multiple"
                title={t(isCustomer ? 'ledger.receivable.title' : 'ledger.payable.title')}
                onPress={() => router.push(`/finance/${isCustomer ? 'receivables' : 'payables'}?partyId=${party.id}`)}
              />
            )}
          </ListCard>
        )}
      </ScrollContent>
      {isAdmin && (
        <BottomBar>
          <ArchiveButton record={party} update={updateParty} />
          <Button
            flex
            icon="pencil-outline"
            label={t('common.edit')}
            onPress={() => router.push(`/parties/${party.id}/edit`)}
          />
        </BottomBar>
      )}
    </>
  );
}
