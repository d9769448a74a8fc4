import { useMutation } from '@tanstack/react-query';
import { openSettings } from 'expo-linking';
import type { ReactNode } from 'react';
import { ActivityIndicator, View } from 'react-native';

import { ListRow } from '@/components/data/list-row';
import { Sheet } from '@/components/layout/sheet';
import { Notice } from '@/components/ui/notice';
import { Tile } from '@/components/ui/tile';
import { useTranslation } from '@/i18n';
import { trackExternalLaunch } from '@/services/external-activity';
import type { PhotoPurpose, PhotoSource } from '@/services/types';
import { useColors } from '@/theme/use-colors';

import { usePickPhoto } from './use-pending-photo';

const SOURCES = [
  { source: 'camera', icon: 'camera-outline' },
  { source: 'library', icon: 'images-outline' },
] as const;

interface PhotoSourceSheetProps {
  title: string;
  purpose: PhotoPurpose;
  /** Receives a temporary file: keep it with `useSaveImage`. `onClose` follows. */
  onPicked(temporaryUri: string): unknown;
  onClose(): void;
}

/**
 * Offers the camera and the library, and explains a denied permission. It stays open beneath the
 * picker, because iOS dismisses a picker together with the modal that presented it.
 */
export function PhotoSourceSheet({
  title,
  purpose,
  onPicked,
  onClose,
}: PhotoSourceSheetProps): ReactNode {
  const { t } = useTranslation();
  const colors = useColors();
  const pickPhoto = usePickPhoto(purpose);
  const picking = useMutation({
    async mutationFn(source: PhotoSource) {
      const result = await pickPhoto(source);
      if (result.status === 'picked') await onPicked(result.uri);
      return result.status;
    },
    onSuccess: (status) => status === 'picked' && onClose(),
  });
  return (
    <Sheet title={title} onClose={onClose}>
      {picking.data === 'denied' && (
        <Notice
          tone="warning"
          title={t(`photos.denied.${picking.variables}.title`)}
          message={t(`photos.denied.${picking.variables}.message`)}
          actions={[
            { label: t('photos.openSettings'), onPress: () => trackExternalLaunch(openSettings()) },
          ]}
        />
      )}
      {picking.isError && <Notice tone="danger" message={t('photos.failed')} />}
      <View className="-mx-4">
        {SOURCES.map(({ source, icon }) => (
          <ListRow
            key={source}
            title={t(`photos.source.${source}`)}
            leading={<Tile icon={icon} />}
            trailing={
              picking.isPending &&
              picking.variables === source && <ActivityIndicator color={colors.primary} />
            }
            onPress={() => picking.isPending || picking.mutate(source)}
          />
        ))}
      </View>
    </Sheet>
  );
}
