import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Sheet } from '@/components/layout/sheet';
import { Text } from '@/components/ui/text';
import { Tile } from '@/components/ui/tile';
import { useTranslation } from '@/i18n';

const TOPICS = [
  { name: 'access', icon: 'person-outline' },
  { name: 'encryption', icon: 'key-outline' },
  { name: 'phone', icon: 'phone-portrait-outline' },
  { name: 'tracking', icon: 'eye-off-outline' },
  { name: 'deletion', icon: 'download-outline' },
] as const;

export function PrivacySheet({ onClose }: { onClose(): void }): ReactNode {
  const { t } = useTranslation();
  return (
    <Sheet title={t('settings.privacy.title')} onClose={onClose}>
      {TOPICS.map(({ name, icon }) => (
        <View key={name} className="flex-row gap-3 pb-1">
          <Tile icon={icon} />
          <View className="flex-1 gap-0.5">
            <Text weight="medium">{t(`settings.privacy.${name}.title`)}</Text>
            <Text variant="secondary" color="muted">
              {t(`settings.privacy.${name}.message`)}
            </Text>
          </View>
        </View>
      ))}
    </Sheet>
  );
}
