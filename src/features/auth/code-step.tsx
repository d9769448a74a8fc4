import { useMutation } from '@tanstack/react-query';
import { type ReactNode, useEffect, useRef, useState } from 'react';
import { View } from 'react-native';
import type { OtpInputRef } from 'react-native-otp-entry';

import { Button } from '@/components/ui/button';
import { Text } from '@/components/ui/text';
import { showToast } from '@/components/ui/toast';
import { useTranslation } from '@/i18n';
import { ApiError, unwrapResponse, useApi, useSession } from '@/sync';

import { CODE_LENGTH, CodeInput, extractCode } from './code-input';
import type { RestoreOffer } from './restore-step';
import { SignInError } from './sign-in-error';
import { SignInFrame } from './sign-in-frame';
import { useRequestCode } from './use-request-code';

const RESEND_DELAY_SECONDS = 30;

export function CodeStep({
  email,
  onChangeEmail,
  onRestoreOffered,
}: {
  email: string;
  onChangeEmail(): void;
  onRestoreOffered(offer: RestoreOffer): void;
}): ReactNode {
  const { t } = useTranslation();
  const api = useApi();
  const { signIn } = useSession();
  const inputRef = useRef<OtpInputRef>(null);
  const [code, setCode] = useState('');

  function replaceCode(text: string): void {
    setCode(text);
    inputRef.current?.setValue(text);
  }

  const verification = useMutation({
    async mutationFn(typedCode: string) {
      const { token, account, restoreDeadline } = await unwrapResponse(
        api.POST('/auth/verify', { body: { email, code: typedCode } }),
      );
      if (restoreDeadline) onRestoreOffered({ token, account, restoreDeadline });
      else await signIn(token, account);
    },
    onError: (error) => error instanceof ApiError && replaceCode(''),
  });
  const codeRequest = useRequestCode(() => {
    verification.reset();
    replaceCode('');
    showToast({ message: t('auth.resent') });
  });

  function changeCode(text: string): void {
    if (verification.isPending) return;
    const typedCode = extractCode(text);
    replaceCode(typedCode);
    if (typedCode !== code) verification.reset();
    if (typedCode.length === CODE_LENGTH && typedCode !== code) verification.mutate(typedCode);
  }

  return (
    <SignInFrame
      title={t('auth.codeTitle')}
      subtitle={t('auth.codeSubtitle', { email })}
      footer={
        <Button
          label={t('auth.verify')}
          isDisabled={code.length < CODE_LENGTH}
          isBusy={verification.isPending}
          onPress={() => verification.mutate(code)}
        />
      }
    >
      <CodeInput
        ref={inputRef}
        hasError={verification.error instanceof ApiError}
        onChangeText={changeCode}
      />
      <SignInError error={codeRequest.error ?? verification.error} />
      <View className="flex-row flex-wrap justify-between gap-x-4">
        <ResendButton key={codeRequest.submittedAt} onPress={() => codeRequest.mutate(email)} />
        <Button variant="link" label={t('auth.changeEmail')} onPress={onChangeEmail} />
      </View>
    </SignInFrame>
  );
}

/** Shows a countdown from its mount, then the button. */
function ResendButton({ onPress }: { onPress(): void }): ReactNode {
  const { t } = useTranslation();
  const [remainingSeconds, setRemainingSeconds] = useState(RESEND_DELAY_SECONDS);

  useEffect(() => {
    // Timers pause while the user is in the mail app, so the clock decides.
    const startTimeMs = Date.now();
    const timer = setInterval(() => {
      const elapsedSeconds = Math.round((Date.now() - startTimeMs) / 1000);
      setRemainingSeconds(Math.max(RESEND_DELAY_SECONDS - elapsedSeconds, 0));
    }, 1000);
    return () => clearInterval(timer);
  }, []);

  if (remainingSeconds === 0) {
    return <Button variant="link" label={t('auth.resend')} onPress={onPress} />;
  }
  return (
    <View className="min-h-11 justify-center">
      <Text variant="secondary" color="muted">
        {t('auth.resendIn', { time: `0:${String(remainingSeconds).padStart(2, '0')}` })}
      </Text>
    </View>
  );
}
