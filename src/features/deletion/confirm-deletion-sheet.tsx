import { useMutation } from '@tanstack/react-query';
import { type ReactNode, useState } from 'react';
import { View } from 'react-native';

import { Sheet } from '@/components/layout/sheet';
import { Button } from '@/components/ui/button';
import { Input } from '@/components/ui/input';
import { Notice } from '@/components/ui/notice';
import { Text } from '@/components/ui/text';
import { showToast } from '@/components/ui/toast';
import { useTranslation } from '@/i18n';
import { describeError } from '@/i18n/describe-error';
import { unwrapResponse, useApi, useCommands, useSession } from '@/sync';

import { isConfirmationWord } from './confirmation-word';

export function ConfirmDeletionSheet({ onClose }: { onClose(): void }): ReactNode {
  const { t } = useTranslation();
  const api = useApi();
  const { email, signOut } = useSession();
  const unsyncedCount = useCommands().length;
  const [typedText, setTypedText] = useState('');
  const deletion = useMutation({
    async mutationFn() {
      await unwrapResponse(api.DELETE('/account'));
      await signOut();
      showToast({ message: t('deletion.done') });
    },
  });
  const label = t('deletion.confirm.label', { word: t('deletion.confirm.word') });
  return (
    <Sheet
      title={t('deletion.confirm.title')}
      // The request cannot be taken back, so the sheet stays until it has an outcome.
      onClose={() => !deletion.isPending && onClose()}
      footer={
        <Button
          variant="danger"
          label={t('deletion.confirm.action')}
          isDisabled={!isConfirmationWord(typedText)}
          isBusy={deletion.isPending}
          onPress={() => deletion.mutate()}
        />
      }
    >
      {deletion.error && <Notice tone="danger" message={describeError(deletion.error, t)} />}
      <Text color="muted">{t('deletion.confirm.message', { email: email ?? '' })}</Text>
      <View className="gap-1.5">
        <Text aria-hidden variant="secondary" weight="medium">
          {label}
        </Text>
        <Input
          aria-label={label}
          value={typedText}
          autoCapitalize="characters"
          autoComplete="off"
          autoCorrect={false}
          returnKeyType="done"
          onChangeText={setTypedText}
        />
      </View>
      {unsyncedCount > 0 && (
        <Notice
          tone="danger"
          title={t('syncStatus.unsyncedChanges', { count: unsyncedCount })}
          message={t('deletion.unsyncedDetail')}
        />
      )}
    </Sheet>
  );
}
