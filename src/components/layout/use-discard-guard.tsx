import { useNavigation } from 'expo-router';
import { type NavigationAction, usePreventRemove } from 'expo-router/react-navigation';
import { type ReactNode, useCallback, useRef, useState } from 'react';

import { useTranslation } from '@/i18n';

import { ConfirmSheet } from './confirm-sheet';

interface DiscardGuard {
  /** Render it anywhere in the screen. */
  discardSheet: ReactNode;
  /** Call it after a successful save, before navigating away. */
  allowLeaving(): void;
}

/** Asks before any way of leaving the screen (button, gesture, Android back) loses typed text. */
export function useDiscardGuard(hasUnsavedChanges: boolean, onDiscard?: () => void): DiscardGuard {
  const navigation = useNavigation();
  const isLeavingAllowedRef = useRef(false);
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(null);

  usePreventRemove(hasUnsavedChanges, ({ data }) => {
    if (isLeavingAllowedRef.current) navigation.dispatch(data.action);
    else setBlockedAction(data.action);
  });

  const allowLeaving = useCallback(() => {
    isLeavingAllowedRef.current = true;
  }, []);

  return {
    allowLeaving,
    discardSheet: blockedAction && (
      <DiscardSheet
        onClose={() => setBlockedAction(null)}
        onDiscard={() => {
          setBlockedAction(null);
          onDiscard?.();
          navigation.dispatch(blockedAction);
        }}
      />
    ),
  };
}

/** The question itself, also for a form inside a sheet. */
export function DiscardSheet({
  onDiscard,
  onClose,
}: {
  onDiscard(): void;
  onClose(): void;
}): ReactNode {
  const { t } = useTranslation();
  return (
    <ConfirmSheet
      isDestructive
      title={t('common.discardChanges.title')}
      message={t('common.discardChanges.message')}
      confirmLabel={t('common.discard')}
      cancelLabel={t('common.discardChanges.keepEditing')}
      onConfirm={onDiscard}
      onClose={onClose}
    />
  );
}
