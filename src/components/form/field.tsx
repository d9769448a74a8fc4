import { useStore } from '@tanstack/react-form';
import { type ReactNode, use, useEffect, useRef } from 'react';
import { View } from 'react-native';

import { useTranslation } from '@/i18n';

import { RevealFieldContext } from '../layout/reveal-field';
import { Text } from '../ui/text';
import { useFieldContext, useFieldError } from './form-context';

export interface FieldProps {
  label?: string;
  hint?: string;
  isOptional?: boolean;
  className?: string;
}

/** The label, hint and error around a control. A failed submit scrolls to it. */
export function Field({
  label,
  hint,
  isOptional = false,
  className,
  children,
}: FieldProps & { children: ReactNode }): ReactNode {
  const { t } = useTranslation();
  const error = useFieldError();
  const attemptCount = useStore(useFieldContext().form.store, (state) => state.submissionAttempts);
  const revealField = use(RevealFieldContext);
  const viewRef = useRef<View>(null);
  const revealedAttemptRef = useRef(0);

  useEffect(() => {
    if (!error || revealedAttemptRef.current === attemptCount || !viewRef.current) return;
    revealedAttemptRef.current = attemptCount;
    revealField?.(viewRef.current);
  }, [error, attemptCount, revealField]);

  const message = error ?? hint;
  return (
    <View ref={viewRef} className={`gap-1.5 ${className ?? ''}`}>
      {label !== undefined && (
        <View aria-hidden className="flex-row items-center justify-between gap-2">
          <Text variant="secondary" weight="medium" className="shrink">
            {label}
          </Text>
          {isOptional && (
            <Text variant="caption" color="muted">
              {t('common.optional')}
            </Text>
          )}
        </View>
      )}
      {children}
      {message !== undefined && (
        <Text
          role={error ? 'alert' : undefined}
          variant="secondary"
          color={error ? 'danger' : 'muted'}
        >
          {message}
        </Text>
      )}
    </View>
  );
}
