import type { ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';

import { Button } from '@/components/ui/button';
import { useTranslation } from '@/i18n';

import { type DocumentShare, useShareDocument } from './use-share-document';

const CHANNELS = [
  { channel: 'whatsApp', icon: 'logo-whatsapp', labelKey: 'sharing.viaWhatsApp' },
  { channel: 'email', icon: 'mail-outline', labelKey: 'sharing.viaEmail' },
  { channel: 'other', icon: 'share-outline', labelKey: 'sharing.viaOther' },
] as const;

/** Below this width, in points at normal text size, the three labels leave no room for icons. */
const ICON_MIN_SCREEN_WIDTH = 300;

/** WhatsApp, Email and Other, side by side. */
export function ShareButtons({ share }: { share: DocumentShare }): ReactNode {
  const { t } = useTranslation();
  const shareDocument = useShareDocument(share);
  const { width, fontScale } = useWindowDimensions();
  const hasIcons = width / fontScale >= ICON_MIN_SCREEN_WIDTH;
  return (
    <View className="flex-row gap-2">
      {CHANNELS.map(({ channel, icon, labelKey }) => (
        <Button
          key={channel}
          isCompact
          variant="secondary"
          className="shrink grow"
          icon={hasIcons ? icon : undefined}
          label={t(`sharing.${channel}`)}
          accessibilityLabel={t(labelKey)}
          onPress={() => shareDocument(channel)}
        />
      ))}
    </View>
  );
}

interface SuccessActionsProps {
  share: DocumentShare;
  whatsAppLabel: string;
  onDone(): void;
}

/** The footer of a `SuccessSheet`: WhatsApp first, then Email, Other and Done. */
export function SuccessActions({ share, whatsAppLabel, onDone }: SuccessActionsProps): ReactNode {
  const { t } = useTranslation();
  const shareDocument = useShareDocument(share);
  return (
    <>
      <Button
        icon="logo-whatsapp"
        label={whatsAppLabel}
        onPress={() => shareDocument('whatsApp')}
      />
      <View className="flex-row gap-3">
        <Button
          variant="secondary"
          className="flex-1"
          label={t('sharing.email')}
          onPress={() => shareDocument('email')}
        />
        <Button
          variant="secondary"
          className="flex-1"
          label={t('sharing.other')}
          onPress={() => shareDocument('other')}
        />
        <Button variant="secondary" className="flex-1" label={t('common.done')} onPress={onDone} />
      </View>
    </>
  );
}
