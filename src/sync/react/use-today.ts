import { focusManager } from '@tanstack/react-query';
import { useSyncExternalStore } from 'react';

import { getToday } from '@/domain/dates';

const MINUTE_MS = 60_000;

/** Checks at each whole minute, which includes midnight and follows a changed device clock. */
function subscribeToDate(listener: () => void): () => void {
  let timer: ReturnType<typeof setTimeout>;
  const scheduleCheck = () => {
    timer = setTimeout(checkDate, MINUTE_MS - (Date.now() % MINUTE_MS));
  };
  const checkDate = () => {
    scheduleCheck();
    listener();
  };
  scheduleCheck();
  const unsubscribeFromFocus = focusManager.subscribe(listener);
  return () => {
    clearTimeout(timer);
    unsubscribeFromFocus();
  };
}

/** Today's date in Dubai, as YYYY-MM-DD. */
export function useToday(): string {
  return useSyncExternalStore(subscribeToDate, getToday);
}
