import { router } from 'expo-router';
import { type ReactNode, useState } from 'react';
import { View } from 'react-native';

import { Screen } from '@/components/layout/screen';
import { Section } from '@/components/layout/section';
import { Button } from '@/components/ui/button';
import { Card, RowCard } from '@/components/ui/card';
import { Notice } from '@/components/ui/notice';
import { Text } from '@/components/ui/text';
import { Tile } from '@/components/ui/tile';
import { ExportSheet } from '@/features/accountant';
import { useTranslation } from '@/i18n';
import { useCommands, useSyncStatus } from '@/sync';

import { ConfirmDeletionSheet } from './confirm-deletion-sheet';

const EFFECTS = [
  { name: 'now', icon: 'log-out-outline', tone: 'primary' },
  { name: 'restore', icon: 'arrow-undo-outline', tone: 'primary' },
  { name: 'purge', icon: 'trash-outline', tone: 'danger' },
] as const;

export function DeleteAccountScreen(): ReactNode {
  const { t } = useTranslation();
  const { isOnline } = useSyncStatus();
  const unsyncedCount = useCommands().length;
  const [openSheet, setOpenSheet] = useState<'archive' | 'confirm' | null>(null);
  const closeSheet = () => setOpenSheet(null);
  return (
    <Screen
      title={t('deletion.title')}
      footer={
        <Button
          variant="danger"
          label={t('deletion.title')}
          onPress={() => setOpenSheet('confirm')}
        />
      }
    >
      {!isOnline && (
        <Notice tone="warning" icon="cloud-offline-outline" message={t('deletion.offline')} />
      )}
      {unsyncedCount > 0 && (
        <Notice
          tone="danger"
          title={t('syncStatus.unsyncedChanges', { count: unsyncedCount })}
          message={t('deletion.unsyncedDetail')}
          actions={[{ label: t('deletion.review'), onPress: () => router.push('/sync') }]}
        />
      )}
      <Card className="gap-3 p-4">
        <View className="flex-row items-center gap-3">
          <Tile icon="archive-outline" tone="warning" />
          <Text role="heading" variant="header" className="flex-1">
            {t('deletion.duty.title')}
          </Text>
        </View>
        <Text variant="secondary">{t('deletion.duty.message')}</Text>
        <Button
          icon="download-outline"
          label={t('deletion.duty.download')}
          onPress={() => setOpenSheet('archive')}
        />
        <Text variant="caption" color="muted" align="center">
          {t('deletion.duty.detail')}
        </Text>
      </Card>
      <Section title={t('deletion.effects.title')}>
        <RowCard>
          {EFFECTS.map(({ name, icon, tone }) => (
            <View accessible key={name} className="flex-row items-center gap-3 px-4 py-3">
              <Tile icon={icon} tone={tone} />
              <View className="flex-1 gap-0.5">
                <Text weight="medium">{t(`deletion.effects.${name}`)}</Text>
                <Text variant="secondary" color="muted">
                  {t(`deletion.effects.${name}Detail`)}
                </Text>
              </View>
            </View>
          ))}
        </RowCard>
      </Section>
      {openSheet === 'archive' && (
        <ExportSheet request={{ kind: 'archive' }} onClose={closeSheet} />
      )}
      {openSheet === 'confirm' && <ConfirmDeletionSheet onClose={closeSheet} />}
    </Screen>
  );
}
