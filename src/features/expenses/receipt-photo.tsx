import { useStore } from '@tanstack/react-form';
import { Image } from 'expo-image';
import { type ReactNode, useState } from 'react';
import { View } from 'react-native';

import { ListRow } from '@/components/data/list-row';
import { Skeleton } from '@/components/data/skeleton';
import { Viewer } from '@/components/layout/viewer';
import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { Icon } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';
import { Tile } from '@/components/ui/tile';
import { Touchable } from '@/components/ui/touchable';
import { PhotoSourceSheet, usePendingPhoto } from '@/features/photos';
import { useTranslation } from '@/i18n';
import { useImageUri } from '@/sync';

import type { ExpenseForm } from './use-expense-form';
import { ZoomableImage } from './zoomable-image';

export function ReceiptPhoto({ form }: { form: ExpenseForm }): ReactNode {
  const { t } = useTranslation();
  const path = useStore(form.store, (state) => state.values.receiptImagePath);
  const pickedUri = useStore(form.store, (state) => state.values.pickedPhotoUri);
  const [isPicking, setIsPicking] = useState(false);
  const setPickedUri = (uri: string | null) => form.setFieldValue('pickedPhotoUri', uri);
  usePendingPhoto('receipt', setPickedUri);

  function removePhoto(): void {
    setPickedUri(null);
    form.setFieldValue('receiptImagePath', null);
  }

  return (
    <Card>
      {path === null && pickedUri === null ? (
        <ListRow
          leading={<Tile icon="camera-outline" tone="info" />}
          title={t('expenses.photo.add')}
          titleColor="link"
          subtitle={t('expenses.photo.addHint')}
          onPress={() => setIsPicking(true)}
        />
      ) : (
        <AttachedPhoto
          path={path}
          pickedUri={pickedUri}
          onReplace={() => setIsPicking(true)}
          onRemove={removePhoto}
        />
      )}
      {isPicking && (
        <PhotoSourceSheet
          title={t('expenses.photo.title')}
          purpose="receipt"
          onPicked={setPickedUri}
          onClose={() => setIsPicking(false)}
        />
      )}
    </Card>
  );
}

interface AttachedPhotoProps {
  path: string | null;
  pickedUri: string | null;
  onReplace(): void;
  onRemove(): void;
}

function AttachedPhoto({ path, pickedUri, onReplace, onRemove }: AttachedPhotoProps): ReactNode {
  const { t } = useTranslation();
  const storedImage = useImageUri(pickedUri ? null : path);
  const uri = pickedUri ?? storedImage.uri;
  const isUnavailable = uri === null && !storedImage.isLoading;
  return (
    <View className="flex-row items-center gap-4 p-3">
      {uri !== null && <Thumbnail uri={uri} />}
      {storedImage.isLoading && <Skeleton className="size-20" />}
      {isUnavailable && <Tile icon="cloud-offline-outline" tone="warning" size={56} />}
      <View className="flex-1 pt-2">
        <Text weight="medium">{t('expenses.photo.title')}</Text>
        {isUnavailable && (
          <Text variant="secondary" color="muted">
            {t('expenses.photo.unavailable')}
          </Text>
        )}
        <View className="flex-row flex-wrap gap-x-5">
          {isUnavailable && (
            <Button
              variant="link"
              label={t('common.retry')}
              onPress={() => storedImage.refetch()}
            />
          )}
          <Button
            variant="link"
            label={t('expenses.photo.replace')}
            accessibilityLabel={t('expenses.photo.replaceLabel')}
            onPress={onReplace}
          />
          <Button
            variant="link"
            label={t('common.remove')}
            accessibilityLabel={t('expenses.photo.removeLabel')}
            onPress={onRemove}
          />
        </View>
      </View>
    </View>
  );
}

function Thumbnail({ uri }: { uri: string }): ReactNode {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <Touchable
        aria-label={t('expenses.photo.open')}
        onPress={() => setIsOpen(true)}
        className="size-20 overflow-hidden rounded-control border border-border"
      >
        <Image source={{ uri }} contentPosition="top" style={{ flex: 1 }} />
        <View className="absolute bottom-1 end-1 rounded-full bg-header p-1">
          <Icon name="expand-outline" size={14} color="on-header" />
        </View>
      </Touchable>
      {isOpen && (
        <Viewer
          title={t('expenses.photo.title')}
          onClose={() => setIsOpen(false)}
          footer={
            <Text variant="secondary" color="muted" align="center">
              {t('expenses.photo.zoomHint')}
            </Text>
          }
        >
          <ZoomableImage uri={uri} label={t('expenses.photo.title')} />
        </Viewer>
      )}
    </>
  );
}
