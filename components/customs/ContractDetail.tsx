import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '@/components/common/Button';
import { Card, ListCard, SectionLabel } from '@/components/common/Card';
import { Notice } from '@/components/common/Notice';
import { BottomBar } from '@/components/common/Screen';
import { Sheet } from '@/components/common/Sheet';
import { Column } from '@/components/common/Stack';
import { Text } from '@/components/common/Text';
import { ListWithPending } from '@/components/sync/ListWithPending';
import { useApiAction } from '@/hooks/useApiAction';
import { useDisclosure } from '@/hooks/useDisclosure';
import type { PagedQuery } from '@/hooks/usePagedQuery';
import { type ContractLine, listContractLines, listMaterialLines, listProductLines } from '@/lib/customs';
import { confirmAction } from '@/services/feedback';
import { type CustomsContractRead, type CustomsEntryRead, writeOffCustomsContract } from '@/services/generated';

import { ContractCard } from './ContractCard';
import { ContractLineRow } from './ContractLineRow';
import { EntryRow } from './EntryRow';
import { EntrySheet } from './EntrySheet';
import { VoidEntrySheet } from './VoidEntrySheet';

interface ContractDetailProps {
  contract: CustomsContractRead;
  entryQuery: PagedQuery<CustomsEntryRead>;
}

export function ContractDetail({ contract, entryQuery }: ContractDetailProps) {
  const { t } = useTranslation();

  const refusalSheet = useDisclosure();
  const [entryToVoid, setEntryToVoid] = useState<CustomsEntryRead | null>(null);
  // Null while the entry form is closed, and `''` while it is open with no line chosen.
  const [entryLineKey, setEntryLineKey] = useState<string | null>(null);
  const writeOff = useApiAction(() => writeOffCustomsContract({ path: { id: contract.id } }), {
    successMessage: t('customs.writtenOff'),
  });
  const unbalancedLines = listContractLines(contract).filter((line) => !line.isBalanced);
  const canRecord = contract.allowedActions.includes('record_entry') && unbalancedLines.length > 0;
  const canVoid = contract.allowedActions.includes('void_entry');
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

  const header = (
    <>
      <ContractCard contract={contract} />
      {contract.notes !== '' && (
        <Card title={t('common.notes')}>
          <Text>{contract.notes}</Text>
        </Card>
      )}
      {sections
        .filter(({ lines }) => lines.length > 0)
        .map(({ title, lines }) => (
          <ListCard key={title} title={title}>
            {lines.map(renderLine)}
          </ListCard>
        ))}
      <SectionLabel label={t('customs.entries')} />
    </>
  );

  return (
    <>
      <Column flex>
        <ListWithPending
          pendingFilter={{ operations: ['createCustomsEntry'], referencedId: contract.id }}
          query={entryQuery}
          layout="rows"
          header={header}
          renderItem={(entry) => <EntryRow entry={entry} onPress={canVoid ? () => setEntryToVoid(entry) : undefined} />}
          empty={{ icon: 'text-box-outline', title: t('customs.noEntries'), message: t('customs.noEntriesMessage') }}
        />
      </Column>
      {contract.allowedActions.includes('write_off') && (
        <BottomBar>
          <Button
            flex={!canRecord}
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
      {entryToVoid && <VoidEntrySheet entry={entryToVoid} close={() => setEntryToVoid(null)} />}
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
