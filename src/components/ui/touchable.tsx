import { clsx } from 'clsx';
import type { ReactNode } from 'react';
import { Pressable, type PressableProps } from 'react-native';

/** A pressable area with a role and press feedback. Its text content is its label. */
export function Touchable({ className, role = 'button', ...props }: PressableProps): ReactNode {
  return <Pressable role={role} className={clsx('active:opacity-60', className)} {...props} />;
}
