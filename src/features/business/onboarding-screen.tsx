import type { ReactNode } from 'react';

import { Section } from '@/components/layout/section';
import { Button } from '@/components/ui/button';
import { playSuccessHaptic } from '@/components/ui/haptics';
import { useTranslation } from '@/i18n';
import { useSyncStatus } from '@/sync';

import { NEW_BUSINESS_VALUES } from './business-form';
import { EssentialFields } from './essential-fields';
import { FirstSyncScreen } from './first-sync-screen';
import { OnboardingFrame } from './onboarding-frame';
import { OptionalSections } from './optional-sections';
import { useBusinessForm } from './use-business-form';

/** The form waits for the first sync, so that it never overwrites an existing business. */
export function OnboardingScreen(): ReactNode {
  return useSyncStatus().hasCompletedFirstSync ? <BusinessSetupScreen /> : <FirstSyncScreen />;
}

/** Once the business exists, the session navigator replaces this screen with Home. */
function BusinessSetupScreen(): ReactNode {
  const { t } = useTranslation();
  const form = useBusinessForm(NEW_BUSINESS_VALUES);

  async function submitForm(): Promise<void> {
    await form.handleSubmit();
    if (form.state.isSubmitSuccessful) playSuccessHaptic();
  }

  return (
    <OnboardingFrame
      subtitle={t('business.onboarding.subtitle')}
      footer={<Button label={t('business.onboarding.submit')} onPress={submitForm} />}
    >
      <EssentialFields form={form} />
      <Section title={t('business.onboarding.more')}>
        <OptionalSections form={form} />
      </Section>
    </OnboardingFrame>
  );
}
