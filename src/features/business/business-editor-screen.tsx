import { type ReactNode, useState } from 'react';

import { EditorScreen } from '@/components/form/editor-screen';
import { navigateBack } from '@/components/layout/header';
import { Text } from '@/components/ui/text';
import { showToast } from '@/components/ui/toast';
import { RejectedNotice } from '@/features/sync-status';
import { useTranslation } from '@/i18n';
import { useBusiness } from '@/sync';

import { getBusinessFormValues, NEW_BUSINESS_VALUES } from './business-form';
import { EssentialFields } from './essential-fields';
import { OptionalSections } from './optional-sections';
import { useBusinessForm } from './use-business-form';

export function BusinessEditorScreen(): ReactNode {
  const { t } = useTranslation();
  const business = useBusiness();
  // Read once, so that a sync never replaces typed text.
  const [initialValues] = useState(() =>
    business ? getBusinessFormValues(business) : NEW_BUSINESS_VALUES,
  );
  const form = useBusinessForm(initialValues);

  function leaveEditor(): void {
    navigateBack();
    showToast({ message: t('business.saved') });
  }

  return (
    <EditorScreen title={t('business.title')} form={form} onSaved={leaveEditor}>
      <RejectedNotice command={business?.sync?.rejectedCommand} />
      <EssentialFields form={form} />
      <OptionalSections form={form} />
      <Text variant="secondary" color="muted" align="center" className="px-4 pt-1">
        {t('business.issuedUnchanged')}
      </Text>
    </EditorScreen>
  );
}
