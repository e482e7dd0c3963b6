import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { useColors } from '@/hooks/useColors';
import type { Search } from '@/hooks/useSearch';
import { MIN_TOUCH_SIZE, spacing } from '@/lib/tokens';

import { BaseTextInput } from './BaseTextInput';
import { IconButton } from './Button';
import { Icon } from './Icon';
import { Row } from './Stack';

interface SearchFieldProps {
  search: Pick<Search, 'text' | 'setText'>;
  placeholder?: string;
  autoFocus?: boolean;
}

export function SearchField({ search, placeholder, autoFocus }: SearchFieldProps) {
  const { t } = useTranslation();
  return (
    <Row style={[styles.field, { backgroundColor: useColors().fill }]}>
      <Icon name="magnify" size={20} color="secondary" />
      <BaseTextInput
        role="searchbox"
        aria-label={t('common.search')}
        placeholder={placeholder ?? t('common.search')}
        value={search.text}
        onChange={search.setText}
        autoFocus={autoFocus}
        autoCapitalize="none"
        returnKeyType="search"
        style={styles.input}
      />
      {search.text !== '' && (
        <IconButton icon="close" color="secondary" label={t('common.clearSearch')} onPress={() => search.setText('')} />
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  field: { minHeight: MIN_TOUCH_SIZE, paddingLeft: 14, paddingRight: spacing.xs, borderRadius: MIN_TOUCH_SIZE / 2 },
  input: { fontSize: 14 },
});
