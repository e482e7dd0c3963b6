import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '@/components/common/Button';
import { Card, ListCard } from '@/components/common/Card';
import { DetailRow, ListRow } from '@/components/common/ListRow';
import { Notice } from '@/components/common/Notice';
import { QueryView } from '@/components/common/QueryView';
import { BottomBar } from '@/components/common/Screen';
import { ScrollContent } from '@/components/common/ScrollContent';
import { Sheet } from '@/components/common/Sheet';
import { useCustomsEntryList } from '@/hooks/trade/useTradeRecords';
import { useApiAction } from '@/hooks/useApiAction';
import { useDisclosure } from '@/hooks/useDisclosure';
import { type ContractLine, listContractLines, listMaterialLines, listProductLines } from '@/lib/customs';
import { formatFullDate } from '@/lib/dates';
import { confirmAction } from '@/services/feedback';
import { type CustomsContractRead, type CustomsEntryRead, writeOffCustomsContract } from '@/services/generated';

import { ContractCard } from './ContractCard';
import { ContractLineRow } from './ContractLineRow';
import { EntryRow, VoidEntrySheet } from './EntryRow';
import { EntrySheet } from './EntrySheet';

export function ContractDetail({ contract }: { contract: CustomsContractRead }) {
  const { t } = useTranslation();
  const refusalSheet = useDisclosure();
  // Null while the entry form is closed, and `''` while it is open with no line chosen.
  const [entryLineKey, setEntryLineKey] = useState<string | null>(null);
  const writeOff = useApiAction(() => writeOffCustomsContract({ path: { id: contract.id } }), {
    successMessage: t('customs.writtenOff'),
  });
  const unbalancedLines = listContractLines(contract).filter((line) => !line.isBalanced);
  const canRecord = contract.allowedActions.includes('record_entry') && unbalancedLines.length > 0;
  const sections = [
    { title: t('customs.materials'), lines: listMaterialLines(contract) },
    { title: t('customs.products'), lines: listProductLines(contract) },
  ];

  function openEntryForm(line: ContractLine | undefined): void {
    refusalSheet.close();
    setEntryLineKey(line?.key ?? '');
  }

  async function confirmWriteOff(): Promise<void> {
    const title = t('customs.writeOffTitle', { contractNo: contract.contractNo });
    if (await confirmAction({ title, message: t('customs.writeOffMessage'), confirmLabel: t('customs.writeOff') }))
      writeOff.run();
  }

  function renderLine(line: ContractLine) {
    return (
      <ContractLineRow
        key={line.key}
        line={line}
        onPress={canRecord && !line.isBalanced ? () => openEntryForm(line) : undefined}
      />
    );
  }

  return (
    <>
      <ScrollContent>
        <ContractCard contract={contract} />
        {sections
          .filter(({ lines }) => lines.length > 0)
          .map(({ title, lines }) => (
            <ListCard key={title} title={title}>
              {lines.map(renderLine)}
            </ListCard>
          ))}
        <EntriesCard contract={contract} />
        <Card>
          <DetailRow label={t('customs.filingDate')} value={formatFullDate(contract.filingDate)} />
          <DetailRow label={t('customs.expiry')} value={formatFullDate(contract.expiry)} />
          <DetailRow label={t('common.notes')} value={contract.notes} />
        </Card>
      </ScrollContent>
      {contract.allowedActions.includes('write_off') && (
        <BottomBar>
          <Button
            flex
            variant={canRecord ? 'outline' : 'primary'}
            label={t('customs.writeOff')}
            isLoading={writeOff.isPending}
            onPress={unbalancedLines.length > 0 ? refusalSheet.open : confirmWriteOff}
          />
          {canRecord && (
            <Button
              flex
              icon="plus"
              label={t('customs.recordEntry')}
              onPress={() => openEntryForm(unbalancedLines.length === 1 ? unbalancedLines[0] : undefined)}
            />
          )}
        </BottomBar>
      )}
      <Sheet {...refusalSheet} title={t('customs.cannotWriteOff')}>
        <Notice
          tone="danger"
          title={t('customs.unbalancedLines', { count: unbalancedLines.length })}
          message={t('customs.unbalancedMessage')}
        />
        <View>{unbalancedLines.map(renderLine)}</View>
      </Sheet>
      {entryLineKey !== null && (
        <EntrySheet
          contractId={contract.id}
          lines={unbalancedLines}
          initialLineKey={entryLineKey}
          close={() => setEntryLineKey(null)}
        />
      )}
    </>
  );
}

function EntriesCard({ contract }: { contract: CustomsContractRead }) {
  const { t } = useTranslation();
  const query = useCustomsEntryList(contract.id);
  const [entryToVoid, setEntryToVoid] = useState<CustomsEntryRead | null>(null);
  const canVoid = contract.allowedActions.includes('void_entry');
  return (
    <QueryView query={query} isInline>
      {(entries) => (
        <>
          <ListCard title={t('customs.entries')}>
            {entries.length === 0 && (
              <ListRow
                icon="text-box-outline"
                title={t('customs.noEntries')}
                subtitle={t('customs.noEntriesMessage')}
              />
            )}
            {entries.map((entry) => (
              <EntryRow key={entry.id} entry={entry} onPress={canVoid ? () => setEntryToVoid(entry) : undefined} />
            ))}
            {query.hasMore && (
              <Button
                variant="text"
                label={t('customs.showEarlier')}
                isLoading={query.isLoadingMore}
                onPress={query.loadMore}
              />
            )}
          </ListCard>
          {entryToVoid && <VoidEntrySheet entry={entryToVoid} close={() => setEntryToVoid(null)} />}
        </>
      )}
    </QueryView>
  );
}
