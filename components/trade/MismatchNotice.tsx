import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Notice } from '@/components/common/Notice';
import { useColourDisplay } from '@/hooks/base-data/useColourDisplay';
import type { MismatchedCell } from '@/services/generated';

const COLLAPSED_CELL_COUNT = 4;

export function MismatchNotice({ title, cells }: { title: string; cells: readonly MismatchedCell[] }) {
  const { t } = useTranslation();
  const describeColour = useColourDisplay();
  const [isExpanded, setIsExpanded] = useState(false);
  const hiddenCount = isExpanded ? 0 : Math.max(cells.length - COLLAPSED_CELL_COUNT, 0);
  const lines = [
    ...cells
      .slice(0, cells.length - hiddenCount)
      .map((cell) => t('tradeDocs.mismatchedCell', { ...cell, colour: describeColour(cell.colour).label })),
    ...(hiddenCount > 0 ? [t('tradeDocs.moreCells', { count: hiddenCount })] : []),
    t('tradeDocs.correctToShare'),
  ];
  return (
    <Notice
      tone="danger"
      title={title}
      message={lines.join('\n')}
      onPress={hiddenCount > 0 ? () => setIsExpanded(true) : undefined}
    />
  );
}
