import type { ReactNode } from 'react';

import type { Item } from '@/api/schema';
import { ListRow } from '@/components/data/list-row';
import { Tile } from '@/components/ui/tile';
import { SyncBadge } from '@/features/sync-status';
import { type Translate, useTranslation } from '@/i18n';
import { type RecordView, useBusiness } from '@/sync';

export function getItemSearchText(item: Item): string {
  return `${item.name} ${item.description ?? ''}`;
}

function describeVat(item: Item, t: Translate): string {
  if (item.vatCategory !== 'standard') return t(`common.vatCategory.${item.vatCategory}`);
  return t(item.pricesIncludeVat ? 'items.includingVat' : 'items.excludingVat');
}

export function ItemRow({
  item,
  onPress,
}: {
  item: RecordView<'items'>;
  onPress(): void;
}): ReactNode {
  const { t, joinParts } = useTranslation();
  const business = useBusiness();
  return (
    <ListRow
      leading={<Tile icon="pricetag-outline" />}
      title={item.name}
      subtitle={joinParts(business?.vatRegistered && describeVat(item, t), item.description)}
      amountFils={item.unitPriceFils}
      badge={item.sync && <SyncBadge sync={item.sync} />}
      onPress={onPress}
    />
  );
}
