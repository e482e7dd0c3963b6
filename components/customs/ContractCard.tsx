import { useTranslation } from 'react-i18next';

import { Card } from '@/components/common/Card';
import { IconTile } from '@/components/common/Icon';
import { ProgressBar } from '@/components/common/ProgressBar';
import { Column, Row } from '@/components/common/Stack';
import { StatusTag } from '@/components/common/StatusTag';
import { Text } from '@/components/common/Text';
import { TitleRow } from '@/components/common/TitleRow';
import { CountdownTag } from '@/components/trade/CountdownTag';
import { useIsNarrowScreen } from '@/hooks/useIsNarrowScreen';
import { CONTRACT_WARNING_DAYS, listContractLines } from '@/lib/customs';
import { formatDate } from '@/lib/dates';
import { joinDetails } from '@/lib/units';
import type { CustomsContractRead } from '@/services/generated';

export function ContractCard({ contract, onPress }: { contract: CustomsContractRead; onPress?: () => void }) {
  const { t } = useTranslation();
  const isNarrow = useIsNarrowScreen();
  const lines = listContractLines(contract);
  const balancedCount = lines.filter((line) => line.isBalanced).length;
  const balanceText = t('customs.balancedLines', { balancedCount, lineCount: lines.length });
  const { writtenOffDate } = contract;
  const styleNos = contract.productAllowances.map((line) => line.styleNo).join(', ');
  return (
    <Card onPress={onPress}>
      <Row gap="md" align="flex-start">
        {!isNarrow && <IconTile name="stamper" size={44} />}
        <Column gap="none" flex>
          <TitleRow
            title={contract.contractNo}
            tag={
              <StatusTag tone={writtenOffDate ? 'success' : 'info'} label={t(`customs.status.${contract.status}`)} />
            }
          />
          <Text variant="secondary" numberOfLines={2}>
            {joinDetails(styleNos, t('customs.filedOn', { date: formatDate(contract.filingDate) }))}
          </Text>
        </Column>
      </Row>
      <Row gap="md">
        <Column flex>
          <ProgressBar
            label={balanceText}
            percent={(100 * balancedCount) / lines.length}
            color={balancedCount === lines.length ? 'success' : 'progress'}
          />
        </Column>
        <Text variant="caption">{balanceText}</Text>
      </Row>
      <Row>
        <Text variant="secondary" flex>
          {writtenOffDate
            ? t('customs.writtenOffOn', { date: formatDate(writtenOffDate) })
            : t('customs.expiresOn', { date: formatDate(contract.expiry) })}
        </Text>
        {!writtenOffDate && <CountdownTag date={contract.expiry} warningDays={CONTRACT_WARNING_DAYS} />}
      </Row>
    </Card>
  );
}
