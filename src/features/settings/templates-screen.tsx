import { type ReactNode, useState } from 'react';

import { Screen } from '@/components/layout/screen';
import { Button } from '@/components/ui/button';
import { playSuccessHaptic } from '@/components/ui/haptics';
import { Text } from '@/components/ui/text';
import { showToast } from '@/components/ui/toast';
import { createBusinessUpdateCommand } from '@/features/business';
import { RejectedNotice } from '@/features/sync-status';
import { TemplateGallery, TemplateViewer, useTemplateName } from '@/features/templates';
import { useTranslation } from '@/i18n';
import { useBusiness, useOutbox } from '@/sync';

export function TemplatesScreen(): ReactNode {
  const { t } = useTranslation();
  const { enqueue } = useOutbox();
  const business = useBusiness();
  const getTemplateName = useTemplateName();
  const [previewedId, setPreviewedId] = useState<number | null>(null);
  if (!business) return null;

  const saveDefault = async (defaultTemplate: number): Promise<void> => {
    await enqueue(createBusinessUpdateCommand(business, { defaultTemplate }));
    setPreviewedId(null);
    playSuccessHaptic();
    showToast({
      message: t('settings.templates.saved', { name: getTemplateName(defaultTemplate) }),
    });
  };

  const isDefault = previewedId === business.defaultTemplate;
  return (
    <Screen title={t('settings.templates.title')}>
      <RejectedNotice command={business.sync?.rejectedCommand} />
      <Text variant="secondary" color="muted">
        {t('settings.templates.intro')}
      </Text>
      <TemplateGallery value={business.defaultTemplate} onSelect={setPreviewedId} />
      {previewedId !== null && (
        <TemplateViewer
          profile={business}
          templateId={previewedId}
          onClose={() => setPreviewedId(null)}
          footer={
            <Button
              icon={isDefault ? 'checkmark' : undefined}
              label={t(
                isDefault ? 'settings.templates.isDefault' : 'settings.templates.setDefault',
              )}
              isDisabled={isDefault}
              onPress={() => saveDefault(previewedId)}
            />
          }
        />
      )}
    </Screen>
  );
}
