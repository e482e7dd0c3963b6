import { useTranslation } from 'react-i18next';

import { QueryView } from '@/components/common/QueryView';
import { Screen } from '@/components/common/Screen';
import { SearchField } from '@/components/common/SearchField';
import { EmptyListView, NoResultsView } from '@/components/common/StateViews';
import { MAX_SECTION_ROWS, SearchResultList } from '@/components/search/SearchResultList';
import { useGlobalSearch } from '@/hooks/search/useGlobalSearch';
import { useSearch } from '@/hooks/useSearch';

// One more than the longest list shown, so that a section knows whether there are further matches.
const RESULT_LIMIT = MAX_SECTION_ROWS + 1;

export default function SearchScreen() {
  const { t } = useTranslation();
  const search = useSearch();
  const query = useGlobalSearch(search.term, RESULT_LIMIT);
  return (
    <Screen
      title={t('common.search')}
      header={<SearchField search={search} placeholder={t('globalSearch.placeholder')} autoFocus />}
    >
      {search.term === '' ? (
        <EmptyListView icon="magnify" title={t('globalSearch.idleTitle')} message={t('globalSearch.idleMessage')} />
      ) : (
        <QueryView query={query} isList>
          {(results) =>
            Object.values(results).some((matches) => matches.length > 0) ? (
              <SearchResultList key={search.term} results={results} />
            ) : (
              <NoResultsView onClearFilters={() => search.setText('')} />
            )
          }
        </QueryView>
      )}
    </Screen>
  );
}
