import { type ReactNode, useState } from 'react';
import { Keyboard, View } from 'react-native';

import { Button } from '@/components/ui/button';
import { Text } from '@/components/ui/text';
import { PhotoSourceSheet, usePendingPhoto } from '@/features/photos';
import { useTranslation } from '@/i18n';
import { useSaveImage } from '@/sync';

import type { Logo } from './business-form';
import { BusinessLogo } from './business-logo';

interface LogoPickerProps {
  value: Logo | null;
  tradeName: string;
  onChange(logo: Logo | null): void;
}

export function LogoPicker({ value, tradeName, onChange }: LogoPickerProps): ReactNode {
  const { t } = useTranslation();
  const saveImage = useSaveImage();
  const [isChoosing, setIsChoosing] = useState(false);
  usePendingPhoto('logo', saveLogo);

  async function saveLogo(temporaryUri: string): Promise<void> {
    onChange(await saveImage(temporaryUri));
  }

  function openSourceSheet(): void {
    Keyboard.dismiss();
    setIsChoosing(true);
  }

  return (
    <View className="flex-row items-center gap-4">
      <BusinessLogo logoPath={value?.path ?? null} tradeName={tradeName} size={64} />
      <View className="flex-1 items-start">
        <View className="-mt-2.5 flex-row flex-wrap gap-x-5">
          <Button
            variant="link"
            icon={value ? undefined : 'add-circle-outline'}
            label={t(value ? 'business.logo.change' : 'business.logo.add')}
            onPress={openSourceSheet}
          />
          {value && (
            <Button
              variant="link"
              label={t('common.remove')}
              accessibilityLabel={t('business.logo.remove')}
              onPress={() => onChange(null)}
            />
          )}
        </View>
        <Text variant="secondary" color="muted" className="-mt-2">
          {t('business.logo.hint')}
        </Text>
      </View>
      {isChoosing && (
        <PhotoSourceSheet
          title={t('business.logo.title')}
          purpose="logo"
          onPicked={saveLogo}
          onClose={() => setIsChoosing(false)}
        />
      )}
    </View>
  );
}
