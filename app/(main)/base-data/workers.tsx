import { useTranslation } from 'react-i18next';

import { SheetEditedListScreen } from '@/components/base-data/SheetEditedListScreen';
import { WorkerSheet } from '@/components/base-data/WorkerSheet';
import { Avatar } from '@/components/common/Avatar';
import { ImportButton } from '@/components/spreadsheets/ImportButton';
import { useWorkerList } from '@/hooks/base-data/useBaseData';
import { useAccount } from '@/hooks/useAccount';
import { formatPrice } from '@/lib/numbers';
import { joinDetails } from '@/lib/units';

export default function WorkerListScreen() {
  const { t } = useTranslation();
  const { baseCurrency } = useAccount().company;
  return (
    <SheetEditedListScreen
      kind="worker"
      actions={<ImportButton subject="workers" />}
      useRecords={useWorkerList}
      EditorSheet={WorkerSheet}
      getRowProps={({ name, workshopName, pieceRate }) => ({
        leading: <Avatar name={name} />,
        title: name,
        subtitle: joinDetails(
          workshopName,
          pieceRate !== null && t('baseData.perPiece', { price: formatPrice(pieceRate, baseCurrency) }),
        ),
      })}
    />
  );
}
