import type { ReactNode } from 'react';
import { View } from 'react-native';
import * as z from 'zod';

import { createEmailSchema } from '@/components/form/field-schemas';
import { useSchemaForm } from '@/components/form/use-schema-form';
import { Button } from '@/components/ui/button';
import { Notice } from '@/components/ui/notice';
import { Text } from '@/components/ui/text';
import { Tile } from '@/components/ui/tile';
import { useTranslation } from '@/i18n';
import { useSession } from '@/sync';

import { SignInError } from './sign-in-error';
import { SignInFrame } from './sign-in-frame';
import { useRequestCode } from './use-request-code';

const BENEFITS = [
  { name: 'invoices', icon: 'document-text-outline' },
  { name: 'receivables', icon: 'cash-outline' },
  { name: 'offline', icon: 'lock-closed-outline' },
] as const;

interface EmailStepProps {
  initialEmail: string;
  onCodeSent(email: string): void;
}

export function EmailStep({ initialEmail, onCodeSent }: EmailStepProps): ReactNode {
  const { t } = useTranslation();
  const { status } = useSession();
  const codeRequest = useRequestCode(onCodeSent);
  const form = useSchemaForm({
    defaultValues: { email: initialEmail },
    schema: z.object({ email: createEmailSchema(t) }),
    onSubmit: ({ email }) => codeRequest.isPending || codeRequest.mutate(email),
  });
  return (
    <SignInFrame
      title={t('auth.title')}
      subtitle={t('auth.subtitle')}
      tagline={t('auth.tagline')}
      footer={
        <Button
          label={t('auth.sendCode')}
          isBusy={codeRequest.isPending}
          onPress={() => form.handleSubmit()}
        />
      }
    >
      {status === 'expired' && <Notice message={t('auth.sessionExpired')} />}
      <form.AppField name="email">
        {(field) => (
          <field.EmailField
            placeholder="name@example.com"
            onSubmitEditing={() => form.handleSubmit()}
          />
        )}
      </form.AppField>
      <SignInError error={codeRequest.error} />
      <View className="mt-4 gap-3">
        {BENEFITS.map(({ name, icon }) => (
          <View key={name} className="flex-row items-center gap-3">
            <Tile icon={icon} size={36} />
            <Text variant="secondary" className="flex-1">
              {t(`auth.benefits.${name}`)}
            </Text>
          </View>
        ))}
      </View>
    </SignInFrame>
  );
}
