import { useTranslation } from 'react-i18next';

import type { ToggledSearch } from '@/hooks/useToggledSearch';

import { IconButton } from './Button';

export function SearchToggle({ search }: { search: ToggledSearch }) {
  const { t } = useTranslation();
  return (
    <IconButton
      icon={search.isVisible ? 'close' : 'magnify'}
      label={t(search.isVisible ? 'common.hideSearch' : 'common.showSearch')}
      onPress={search.toggle}
    />
  );
}
