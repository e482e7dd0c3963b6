import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/common/Button';
import { QueryView } from '@/components/common/QueryView';
import { BottomBar, Screen } from '@/components/common/Screen';
import { usePdfSharing } from '@/hooks/trade/usePrintouts';
import { useColors } from '@/hooks/useColors';
import { useDeviceServices } from '@/hooks/useDeviceServices';
import type { QueryState } from '@/hooks/usePagedQuery';
import { parseDocumentNumber } from '@/lib/printouts';

import { LetterheadNotice } from './LetterheadNotice';

interface PreviewScreenProps {
  title: string;
  query: QueryState<string>;
  renderFooter: (html: string) => ReactNode;
}

/** The A4 preview of any printed document. */
export function PreviewScreen({ title, query, renderFooter }: PreviewScreenProps) {
  const { documentViewer } = useDeviceServices();
  const colors = useColors();
  return (
    <Screen title={title}>
      <QueryView query={query}>
        {(html) => (
          <>
            <documentViewer.Page html={html} label={title} backgroundColor={colors.page} />
            {renderFooter(html)}
          </>
        )}
      </QueryView>
    </Screen>
  );
}

/** Shares `html` as `<filePrefix>-<document number>.pdf`. */
export function SharePageBar({ html, filePrefix }: { html: string; filePrefix?: string }) {
  const { t } = useTranslation();
  const { printer } = useDeviceServices();
  const baseName = [filePrefix, parseDocumentNumber(html)].filter(Boolean).join('-');
  const { share, isSharing } = usePdfSharing(() => printer.printToPdf(html, `${baseName}.pdf`));
  return (
    <BottomBar above={<LetterheadNotice />}>
      <Button flex icon="share-variant-outline" label={t('printouts.sharePdf')} isLoading={isSharing} onPress={share} />
    </BottomBar>
  );
}
