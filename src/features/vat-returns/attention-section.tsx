import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { ListRow } from '@/components/data/list-row';
import { Section } from '@/components/layout/section';
import { RowCard } from '@/components/ui/card';
import type { IconName } from '@/components/ui/icon';
import { Notice } from '@/components/ui/notice';
import { Tile } from '@/components/ui/tile';
import type { Period } from '@/domain/periods';
import { useTranslation } from '@/i18n';
import { useCommands } from '@/sync';

import { ATTENTION_KINDS, type AttentionKind } from './attention';
import { openAttentionRecords } from './navigation';
import { useAttentionRecords } from './use-attention-records';

const ICONS: Record<AttentionKind | 'unsynced', IconName> = {
  unsynced: 'cloud-upload-outline',
  drafts: 'create-outline',
  noPhoto: 'camera-outline',
  noTrn: 'storefront-outline',
};

export function AttentionSection({ period }: { period: Period }): ReactNode {
  const { t } = useTranslation();
  const records = useAttentionRecords(period);
  const unsyncedCount = useCommands().length;
  const rows = [
    {
      kind: 'unsynced' as const,
      titleKey: 'syncStatus.unsyncedChanges' as const,
      count: unsyncedCount,
      onPress: () => router.push('/sync'),
    },
    ...ATTENTION_KINDS.map((kind) => ({
      kind,
      titleKey: `vatReturn.attention.${kind}.title` as const,
      count: records[kind].length,
      onPress: () => openAttentionRecords(period, kind),
    })),
  ].filter(({ count }) => count > 0);

  if (rows.length === 0)
    return <Notice tone="income" icon="checkmark-circle" message={t('vatReturn.attention.none')} />;
  return (
    <Section title={t('vatReturn.attention.title')}>
      <RowCard>
        {rows.map(({ kind, titleKey, count, onPress }) => (
          <ListRow
            key={kind}
            hasChevron
            leading={<Tile icon={ICONS[kind]} tone="warning" />}
            title={t(titleKey, { count })}
            subtitle={t(`vatReturn.attention.${kind}.hint`)}
            onPress={onPress}
          />
        ))}
      </RowCard>
    </Section>
  );
}
