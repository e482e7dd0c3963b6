import { router } from 'expo-router';
import { Fragment } from 'react';
import { useTranslation } from 'react-i18next';

import { BASE_DATA_ICONS } from '@/components/base-data/kinds';
import { ListCard, SectionLabel } from '@/components/common/Card';
import { IconTile } from '@/components/common/Icon';
import { ListRow } from '@/components/common/ListRow';
import { Screen } from '@/components/common/Screen';
import { ScrollContent } from '@/components/common/ScrollContent';

const SECTIONS = [
  { title: 'partners', kinds: ['customer', 'supplier'] },
  { title: 'product', kinds: ['material', 'size', 'colour'] },
  { title: 'factory', kinds: ['workshop', 'worker'] },
] as const;

const ROUTES = {
  customer: '/parties?type=customer',
  supplier: '/parties?type=supplier',
  material: '/materials',
  size: '/base-data/sizes',
  colour: '/base-data/colours',
  workshop: '/base-data/workshops',
  worker: '/base-data/workers',
};

export default function BaseDataScreen() {
  const { t } = useTranslation();
  return (
    <Screen title={t('baseData.title')}>
      <ScrollContent>
        {SECTIONS.map(({ title, kinds }) => (
          <Fragment key={title}>
            <SectionLabel label={t(`baseData.${title}`)} />
            <ListCard>
              {kinds.map((kind) => (
                <ListRow
                  key={kind}
                  leading={<IconTile name={BASE_DATA_ICONS[kind]} />}
                  title={t(`baseData.${kind}.title`)}
                  onPress={() => router.push(ROUTES[kind])}
                />
              ))}
            </ListCard>
          </Fragment>
        ))}
      </ScrollContent>
    </Screen>
  );
}
