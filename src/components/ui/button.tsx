import { clsx } from 'clsx';
import type { ReactNode } from 'react';
import { ActivityIndicator } from 'react-native';

import { useColors } from '@/theme/use-colors';

import { Icon, type IconName } from './icon';
import { Text } from './text';
import { Touchable } from './touchable';
import { useSingleSubmit } from './use-single-submit';

const VARIANTS = {
  primary: { className: 'min-h-[52px] px-4 bg-primary', color: 'on-primary' },
  secondary: { className: 'min-h-[52px] px-2 border border-border bg-card', color: 'text' },
  danger: { className: 'min-h-[52px] px-4 bg-danger-tint', color: 'danger' },
  link: { className: 'min-h-11 min-w-11', color: 'link' },
  header: { className: 'min-h-11 min-w-11 px-2', color: 'on-header' },
} as const;

export interface ButtonProps {
  label: string;
  /** A returned promise shows a spinner and blocks a second press until it settles. */
  onPress(): unknown;
  variant?: keyof typeof VARIANTS;
  icon?: IconName;
  /** Uses the smaller label, for three buttons in a row. */
  isCompact?: boolean;
  isDisabled?: boolean;
  /** Shows the spinner and ignores presses, for work that started elsewhere. */
  isBusy?: boolean;
  accessibilityLabel?: string;
  className?: string;
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  icon,
  isCompact = false,
  isDisabled = false,
  isBusy = false,
  accessibilityLabel = label,
  className,
}: ButtonProps): ReactNode {
  const colors = useColors();
  const { isPending: isSubmitting, submit } = useSingleSubmit(onPress);
  const isPending = isSubmitting || isBusy;
  const { className: variantClassName, color } = VARIANTS[variant];
  const isTextOnly = variant === 'link' || variant === 'header';
  const isSmall = isCompact || isTextOnly;
  return (
    <Touchable
      aria-label={accessibilityLabel}
      aria-busy={isPending}
      disabled={isDisabled || isBusy}
      onPress={submit}
      className={clsx(
        'flex-row items-center justify-center gap-1.5 rounded-control py-1',
        variantClassName,
        isDisabled && 'opacity-40',
        className,
      )}
    >
      {isPending && <ActivityIndicator color={colors[color]} />}
      {icon && !isPending && <Icon name={icon} size={isSmall ? 18 : 20} color={color} />}
      <Text
        variant={isSmall ? 'secondary' : 'body'}
        weight={isSmall ? 'medium' : 'semibold'}
        color={color}
        align="center"
        className="shrink"
      >
        {label}
      </Text>
    </Touchable>
  );
}
