import { useEffect, useId, useSyncExternalStore } from 'react';

/** UIKit finishes a dismissal asynchronously, and an unmounted `Modal` emits no `onDismiss`. */
const DISMISSAL_DURATION_MS = 120;

interface QueueState {
  waitingIds: string[];
  presentedId: string | null;
  dismissalTimeMs: number;
}

let state: QueueState = { waitingIds: [], presentedId: null, dismissalTimeMs: 0 };
const listeners = new Set<() => void>();

function updateState(changes: Partial<QueueState>): void {
  state = { ...state, ...changes };
  listeners.forEach((listener) => listener());
}

function subscribe(listener: () => void): () => void {
  listeners.add(listener);
  return () => listeners.delete(listener);
}

function removeModal(id: string): void {
  if (state.presentedId === id) updateState({ presentedId: null, dismissalTimeMs: Date.now() });
  else updateState({ waitingIds: state.waitingIds.filter((waitingId) => waitingId !== id) });
}

function presentNextModal(): void {
  const [presentedId, ...waitingIds] = state.waitingIds;
  updateState({ presentedId, waitingIds });
}

export function useIsAnyModalPresented(): boolean {
  return useSyncExternalStore(subscribe, () => state.presentedId !== null);
}

/**
 * Returns true once the caller may render its `Modal`. iOS refuses to present one while another is
 * presented or being dismissed, so callers are served one at a time, in mount order.
 */
export function useModalQueue(isPaused: boolean): boolean {
  const id = useId();
  const { waitingIds, presentedId } = useSyncExternalStore(subscribe, () => state);
  const isNext = !isPaused && presentedId === null && waitingIds[0] === id;

  useEffect(() => {
    updateState({ waitingIds: [...state.waitingIds, id] });
    return () => removeModal(id);
  }, [id]);

  useEffect(() => {
    if (!isNext) return;
    if (Date.now() - state.dismissalTimeMs >= DISMISSAL_DURATION_MS) return presentNextModal();
    const timer = setTimeout(presentNextModal, DISMISSAL_DURATION_MS);
    return () => clearTimeout(timer);
  }, [isNext]);

  return presentedId === id;
}
