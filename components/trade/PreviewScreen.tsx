import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/common/Button';
import { Notice } from '@/components/common/Notice';
import { QueryView } from '@/components/common/QueryView';
import { BottomBar, Screen } from '@/components/common/Screen';
import { usePdfSharing } from '@/hooks/trade/usePrintouts';
import { useAccount, useHasRole } from '@/hooks/useAccount';
import { useColors } from '@/hooks/useColors';
import { useDeviceServices } from '@/hooks/useDeviceServices';
import type { QueryState } from '@/hooks/usePagedQuery';
import { parseDocumentNumber } from '@/lib/printouts';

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

/** Shown while the company lacks the name or address that documents print. */
export function LetterheadNotice() {
  const { t } = useTranslation();
  const { company } = useAccount();
  const isAdmin = useHasRole('admin');
  if (company.englishName && company.address) return null;
  return isAdmin ? (
    <Notice tone="warning" title={t('printouts.completeProfile')} onPress={() => router.push('/company')} />
  ) : (
    <Notice tone="warning" title={t('printouts.askToCompleteProfile')} />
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
