import { useMutation } from '@tanstack/react-query';
import type { ReactNode } from 'react';

import { createAuthorizationHeaders } from '@/api';
import type { Account } from '@/api/schema';
import { DetailRow } from '@/components/data/detail-row';
import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { Text } from '@/components/ui/text';
import { getToday } from '@/domain/dates';
import { useTranslation } from '@/i18n';
import { unwrapResponse, useApi, useSession } from '@/sync';

import { SignInError } from './sign-in-error';
import { SignInFrame } from './sign-in-frame';

/** A sign-in to an account that is pending deletion. `token` can only restore it or sign out. */
export interface RestoreOffer {
  token: string;
  account: Account;
  restoreDeadline: string;
}

export function RestoreStep({
  offer: { token, account, restoreDeadline },
  onDecline,
}: {
  offer: RestoreOffer;
  onDecline(): void;
}): ReactNode {
  const { t, formatDate } = useTranslation();
  const api = useApi();
  const { userId, signIn, signOut } = useSession();
  const headers = createAuthorizationHeaders(token);
  const restoration = useMutation({
    mutationFn: async () =>
      signIn(token, await unwrapResponse(api.POST('/account/restore', { headers }))),
  });

  async function decline(): Promise<void> {
    // An unrevoked token is harmless: the purge or a restore removes it.
    api.POST('/auth/sign-out', { headers }).catch(() => undefined);
    // A phone with unsynced changes keeps its records when another phone deletes the account.
    if (userId === account.id) await signOut();
    onDecline();
  }

  const formatInstant = (instant: string) => formatDate(getToday(new Date(instant)));
  return (
    <SignInFrame
      title={t('deletion.restore.title')}
      subtitle={t('deletion.restore.subtitle', { email: account.email })}
      footer={
        <>
          <Button
            label={t('deletion.restore.action')}
            isBusy={restoration.isPending}
            onPress={() => restoration.mutate()}
          />
          <Button
            variant="secondary"
            label={t('deletion.restore.decline')}
            isDisabled={restoration.isPending}
            onPress={decline}
          />
        </>
      }
    >
      <SignInError error={restoration.error} />
      <Card className="px-4 py-2">
        {account.deletionRequestedAt && (
          <DetailRow
            label={t('deletion.restore.requestedOn')}
            value={formatInstant(account.deletionRequestedAt)}
          />
        )}
        <DetailRow
          isEmphasized
          color="danger"
          label={t('deletion.restore.erasedOn')}
          value={formatInstant(restoreDeadline)}
        />
      </Card>
      <Text variant="secondary" color="muted">
        {t('deletion.restore.detail')}
      </Text>
    </SignInFrame>
  );
}
