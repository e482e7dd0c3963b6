import { useTranslation } from 'react-i18next';

import { ListCard } from '@/components/common/Card';
import { ListRow } from '@/components/common/ListRow';
import { OptionSheet } from '@/components/common/OptionSheet';
import { useDisclosure } from '@/hooks/useDisclosure';
import { changeLanguage } from '@/services/language';
import { usePreferencesStore } from '@/stores/preferences';

import { ChangePasswordSheet } from './ChangePasswordSheet';

// Each language is named in itself, so that a user can find it in either interface.
const LANGUAGE_NAMES = { zh: '简体中文', en: 'English' };
const LANGUAGES = ['zh', 'en'] as const;
const THEMES = ['system', 'light', 'dark'] as const;

export function PreferencesCard() {
  const { t } = useTranslation();
  const { language, theme } = usePreferencesStore();
  const languageSheet = useDisclosure();
  const themeSheet = useDisclosure();
  const passwordSheet = useDisclosure();
  return (
    <>
      <ListCard>
        <ListRow
          icon="translate"
          title={t('account.language')}
          value={LANGUAGE_NAMES[language]}
          onPress={languageSheet.open}
        />
        <ListRow
          icon="theme-light-dark"
          title={t('account.theme')}
          value={t(`account.themes.${theme}`)}
          onPress={themeSheet.open}
        />
        <ListRow icon="lock-outline" title={t('account.changePassword')} onPress={passwordSheet.open} />
      </ListCard>
      <OptionSheet
        {...languageSheet}
        title={t('account.language')}
        options={LANGUAGES.map((value) => ({ value, label: LANGUAGE_NAMES[value] }))}
        value={language}
        onSelect={changeLanguage}
      />
      <OptionSheet
        {...themeSheet}
        title={t('account.theme')}
        options={THEMES.map((value) => ({ value, label: t(`account.themes.${value}`) }))}
        value={theme}
        onSelect={(value) => usePreferencesStore.setState({ theme: value })}
      />
      {passwordSheet.isOpen && <ChangePasswordSheet close={passwordSheet.close} />}
    </>
  );
}
