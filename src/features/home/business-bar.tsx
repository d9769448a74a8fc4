import { Image } from 'expo-image';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import type { Business } from '@/api/schema';
import { LightStatusBar } from '@/components/layout/header';
import { IconButton } from '@/components/ui/icon-button';
import { Text } from '@/components/ui/text';
import { getInitials } from '@/domain/initials';
import { getTradeName } from '@/domain/trade-name';
import { useTranslation } from '@/i18n';
import { useImageUri } from '@/sync';

const LOGO_STYLE = { width: 36, height: 36, borderRadius: 8 };

/** The business's logo, name and TRN. It stays in place, so content never runs under the clock. */
export function BusinessBar({ business }: { business: Business }): ReactNode {
  const { t, language } = useTranslation();
  const insets = useSafeAreaInsets();
  const { uri: logoUri } = useImageUri(business.logoPath);
  return (
    <View className="bg-header" style={{ paddingTop: insets.top }}>
      <LightStatusBar />
      <View className="min-h-16 flex-row items-center gap-3 py-2 pe-1.5 ps-4">
        <View
          aria-hidden
          className="size-10 items-center justify-center rounded-control bg-on-header"
        >
          {logoUri ? (
            <Image source={{ uri: logoUri }} contentFit="contain" style={LOGO_STYLE} />
          ) : (
            <Text allowFontScaling={false} variant="secondary" weight="semibold" color="header">
              {getInitials(business.tradeName)}
            </Text>
          )}
        </View>
        <View className="flex-1">
          <Text role="heading" weight="semibold" color="on-header" numberOfLines={2}>
            {getTradeName(business, language)}
          </Text>
          {business.vatRegistered && business.trn !== null && (
            <Text variant="caption" color="on-header-muted">
              {t('fields.trnValue', { trn: business.trn })}
            </Text>
          )}
        </View>
        <IconButton
          icon="settings-outline"
          color="on-header"
          label={t('home.settings')}
          onPress={() => router.push('/settings')}
        />
      </View>
    </View>
  );
}
