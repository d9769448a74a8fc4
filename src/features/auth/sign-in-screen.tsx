import { type ReactNode, useState } from 'react';

import { useSession } from '@/sync';

import { CodeStep } from './code-step';
import { EmailStep } from './email-step';
import { type RestoreOffer, RestoreStep } from './restore-step';

export function SignInScreen(): ReactNode {
  const session = useSession();
  const [email, setEmail] = useState(session.email ?? '');
  const [isCodeSent, setIsCodeSent] = useState(false);
  const [restoreOffer, setRestoreOffer] = useState<RestoreOffer | null>(null);

  function restart(): void {
    setRestoreOffer(null);
    setIsCodeSent(false);
  }

  if (restoreOffer) return <RestoreStep offer={restoreOffer} onDecline={restart} />;
  if (isCodeSent) {
    return <CodeStep email={email} onChangeEmail={restart} onRestoreOffered={setRestoreOffer} />;
  }
  return (
    <EmailStep
      initialEmail={email}
      onCodeSent={(sentEmail) => {
        setEmail(sentEmail);
        setIsCodeSent(true);
      }}
    />
  );
}
