import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';

import { useColourList } from './useBaseData';

export interface ColourDisplay {
  label: string;
  hex: string | null;
}

/** Returns a lookup from the colour name on a document to its swatch and its name in the interface language. */
export function useColourDisplay(): (name: string) => ColourDisplay {
  const isChinese = useTranslation().i18n.language === 'zh';
  const colours = useColourList().data;
  return useCallback(
    (name) => {
      const colour = colours?.find((candidate) => candidate.name.toLowerCase() === name.toLowerCase());
      return { label: (isChinese && colour?.chineseName) || name, hex: colour?.hex ?? null };
    },
    [colours, isChinese],
  );
}
