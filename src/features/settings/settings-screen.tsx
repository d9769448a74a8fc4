import Constants from 'expo-constants';
import { router } from 'expo-router';
import { type ReactNode, useState } from 'react';

import { ListRow } from '@/components/data/list-row';
import { OptionSheet } from '@/components/layout/option-sheet';
import { Screen } from '@/components/layout/screen';
import { Section } from '@/components/layout/section';
import { RowCard } from '@/components/ui/card';
import { Text } from '@/components/ui/text';
import { Tile } from '@/components/ui/tile';
import { AppLockRow } from '@/features/app-lock';
import { SignOutSheet } from '@/features/auth';
import { BusinessLogo } from '@/features/business';
import { SyncBadge } from '@/features/sync-status';
import { useTemplateName } from '@/features/templates';
import { LANGUAGE_NAMES, LANGUAGES, useSetLanguage, useTranslation } from '@/i18n';
import { useBusiness, useSession } from '@/sync';

import { PrivacySheet } from './privacy-sheet';

const LANGUAGE_OPTIONS = LANGUAGES.map((value) => ({ value, label: LANGUAGE_NAMES[value] }));

export function SettingsScreen(): ReactNode {
  const { t } = useTranslation();
  return (
    <Screen title={t('settings.title')}>
      <BusinessCard />
      <PhoneSection />
      <AccountSection />
      <Text variant="caption" color="muted" align="center" className="pt-1">
        {t('settings.version', { version: Constants.expoConfig?.version ?? '' })}
      </Text>
    </Screen>
  );
}

function BusinessCard(): ReactNode {
  const { t } = useTranslation();
  const business = useBusiness();
  const getTemplateName = useTemplateName();
  if (!business) return null;
  return (
    <RowCard>
      <ListRow
        hasChevron
        leading={
          <BusinessLogo logoPath={business.logoPath} tradeName={business.tradeName} size={40} />
        }
        title={business.tradeName}
        subtitle={t('business.title')}
        badge={business.sync && <SyncBadge sync={business.sync} />}
        onPress={() => router.push('/settings/business/edit')}
      />
      <ListRow
        hasChevron
        leading={<Tile icon="color-palette-outline" />}
        title={t('settings.templates.title')}
        value={getTemplateName(business.defaultTemplate)}
        onPress={() => router.push('/settings/templates')}
      />
    </RowCard>
  );
}

function PhoneSection(): ReactNode {
  const { t, language } = useTranslation();
  const setLanguage = useSetLanguage();
  const [isChoosingLanguage, setIsChoosingLanguage] = useState(false);
  return (
    <Section title={t('settings.sections.app')}>
      <RowCard>
        <ListRow
          hasChevron
          leading={<Tile icon="globe-outline" />}
          title={t('settings.language')}
          value={LANGUAGE_NAMES[language]}
          onPress={() => setIsChoosingLanguage(true)}
        />
        <AppLockRow />
      </RowCard>
      {isChoosingLanguage && (
        <OptionSheet
          title={t('settings.language')}
          options={LANGUAGE_OPTIONS}
          value={language}
          onSelect={setLanguage}
          onClose={() => setIsChoosingLanguage(false)}
        />
      )}
    </Section>
  );
}

function AccountSection(): ReactNode {
  const { t } = useTranslation();
  const { email } = useSession();
  const [openSheet, setOpenSheet] = useState<'privacy' | 'signOut' | null>(null);
  return (
    <Section title={t('settings.sections.account')}>
      <RowCard>
        <ListRow
          hasChevron
          leading={<Tile icon="ribbon-outline" />}
          title={t('settings.plan')}
          onPress={() => router.push('/plan')}
        />
        <ListRow
          hasChevron
          leading={<Tile icon="shield-checkmark-outline" />}
          title={t('settings.privacy.title')}
          onPress={() => setOpenSheet('privacy')}
        />
        <ListRow
          leading={<Tile icon="log-out-outline" />}
          title={t('settings.signOut.label')}
          subtitle={email ?? undefined}
          onPress={() => setOpenSheet('signOut')}
        />
        <ListRow
          hasChevron
          leading={<Tile icon="trash-outline" tone="danger" />}
          title={t('settings.deleteAccount')}
          titleColor="danger"
          onPress={() => router.push('/settings/delete-account')}
        />
      </RowCard>
      {openSheet === 'privacy' && <PrivacySheet onClose={() => setOpenSheet(null)} />}
      {openSheet === 'signOut' && <SignOutSheet onClose={() => setOpenSheet(null)} />}
    </Section>
  );
}
