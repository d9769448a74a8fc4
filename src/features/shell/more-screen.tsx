import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { ListRow } from '@/components/data/list-row';
import { Screen } from '@/components/layout/screen';
import { RowCard } from '@/components/ui/card';
import { Tile } from '@/components/ui/tile';
import { SyncBanner } from '@/features/sync-status';
import { useTranslation } from '@/i18n';

const LINK_GROUPS = [
  [
    { name: 'customers', href: '/customers', icon: 'people-outline' },
    { name: 'items', href: '/items', icon: 'pricetags-outline' },
    { name: 'suppliers', href: '/suppliers', icon: 'storefront-outline' },
  ],
  [
    { name: 'receipts', href: '/receipts', icon: 'receipt-outline' },
    { name: 'creditNotes', href: '/credit-notes', icon: 'arrow-undo-outline' },
  ],
  [
    { name: 'plan', href: '/plan', icon: 'ribbon-outline' },
    { name: 'settings', href: '/settings', icon: 'settings-outline' },
  ],
] as const;

export function MoreScreen(): ReactNode {
  const { t } = useTranslation();
  return (
    <Screen variant="tab" title={t('common.tabs.more')}>
      <SyncBanner />
      {LINK_GROUPS.map((links) => (
        <RowCard key={links[0].name}>
          {links.map(({ name, href, icon }) => (
            <ListRow
              key={name}
              hasChevron
              leading={<Tile icon={icon} />}
              title={t(`more.${name}.title`)}
              subtitle={t(`more.${name}.subtitle`)}
              onPress={() => router.push(href)}
            />
          ))}
        </RowCard>
      ))}
    </Screen>
  );
}
