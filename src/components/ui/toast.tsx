import { type ReactNode, useEffect, useId, useSyncExternalStore } from 'react';
import { AccessibilityInfo, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { FLOATING_SHADOW } from '@/theme/tokens';

import { Icon } from './icon';
import { Text } from './text';
import { Touchable } from './touchable';

const TOAST_DURATION_MS = 5000;
/** Clears the tallest pinned footer. */
const BOTTOM_OFFSET = 148;

interface Toast {
  message: string;
  isError?: boolean;
  action?: { label: string; onPress(): void };
}

/** `hostIds` is in mount order. Only the last host renders, so a toast shows above an open sheet. */
let state: { toast: Toast | null; hostIds: string[] } = { toast: null, hostIds: [] };
const listeners = new Set<() => void>();

function updateState(changes: Partial<typeof state>): void {
  state = { ...state, ...changes };
  listeners.forEach((listener) => listener());
}

function subscribe(listener: () => void): () => void {
  listeners.add(listener);
  return () => listeners.delete(listener);
}

export function showToast(toast: Toast): void {
  updateState({ toast });
  AccessibilityInfo.announceForAccessibility(toast.message);
}

export function ToastHost(): ReactNode {
  const hostId = useId();
  const { toast, hostIds } = useSyncExternalStore(subscribe, () => state);

  useEffect(() => {
    updateState({ hostIds: [...state.hostIds, hostId] });
    return () => updateState({ hostIds: state.hostIds.filter((id) => id !== hostId) });
  }, [hostId]);

  return toast && hostIds.at(-1) === hostId ? <ToastView toast={toast} /> : null;
}

function ToastView({ toast }: { toast: Toast }): ReactNode {
  const insets = useSafeAreaInsets();

  useEffect(() => {
    const timer = setTimeout(() => updateState({ toast: null }), TOAST_DURATION_MS);
    return () => clearTimeout(timer);
  }, [toast]);

  function runAction(): void {
    updateState({ toast: null });
    toast.action?.onPress();
  }

  return (
    <View
      role="status"
      className="absolute inset-x-4 min-h-12 flex-row items-center gap-2.5 rounded-control bg-text px-4"
      style={{
        bottom: insets.bottom + BOTTOM_OFFSET,
        boxShadow: FLOATING_SHADOW,
        pointerEvents: toast.action ? 'auto' : 'none',
      }}
    >
      <Icon name={toast.isError ? 'alert-circle' : 'checkmark-circle'} size={20} color="card" />
      <Text variant="secondary" weight="medium" color="card" className="flex-1 py-3">
        {toast.message}
      </Text>
      {toast.action && (
        <Touchable onPress={runAction} className="min-h-11 min-w-11 justify-center">
          <Text variant="secondary" weight="semibold" color="card" className="underline">
            {toast.action.label}
          </Text>
        </Touchable>
      )}
    </View>
  );
}
