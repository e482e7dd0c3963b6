import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useDisclosure } from '@/hooks/useDisclosure';

import { IconButton } from './Button';
import type { IconName } from './Icon';
import { ListRow } from './ListRow';
import { Sheet, type SheetControl } from './Sheet';

export interface MenuAction {
  label: string;
  icon: IconName;
  description?: string;
  isDestructive?: boolean;
  onPress: () => void;
}

interface MenuProps {
  title: string;
  /** False entries are omitted, so that `isAllowed && { … }` works. */
  actions: (MenuAction | false)[];
}

/** The rows of a menu. `onSelect` runs before the pressed action. */
export function ActionList({ actions, onSelect }: Pick<MenuProps, 'actions'> & { onSelect?: () => void }) {
  return (
    <View>
      {actions
        .filter((action) => action !== false)
        .map(({ label, icon, description, isDestructive, onPress }) => (
          <ListRow
            key={label}
            icon={icon}
            title={label}
            subtitle={description}
            color={isDestructive ? 'danger' : undefined}
            hasChevron={false}
            onPress={() => {
              onSelect?.();
              onPress();
            }}
          />
        ))}
    </View>
  );
}

export function ActionSheet({ isOpen, close, title, actions }: SheetControl & MenuProps) {
  return (
    <Sheet isOpen={isOpen} close={close} title={title}>
      <ActionList actions={actions} onSelect={close} />
    </Sheet>
  );
}

/** A header button that opens the actions of a screen. Renders nothing when there is none. */
export function ActionMenu({
  title,
  actions,
  icon = 'dots-horizontal',
  label,
  isLoading,
}: MenuProps & { icon?: IconName; label?: string; isLoading?: boolean }) {
  const { t } = useTranslation();
  const sheet = useDisclosure();
  if (!actions.some(Boolean)) return null;
  return (
    <>
      <IconButton icon={icon} label={label ?? t('common.more')} isLoading={isLoading} onPress={sheet.open} />
      <ActionSheet {...sheet} title={title} actions={actions} />
    </>
  );
}
