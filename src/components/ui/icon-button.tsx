import { clsx } from 'clsx';
import type { ReactNode } from 'react';
import { ActivityIndicator } from 'react-native';

import type { ColorName } from '@/theme/tokens';
import { useColors } from '@/theme/use-colors';

import { Icon, type IconName } from './icon';
import { Touchable } from './touchable';
import { useSingleSubmit } from './use-single-submit';

interface IconButtonProps {
  icon: IconName;
  label: string;
  onPress(): unknown;
  color?: ColorName;
  size?: number;
  isDisabled?: boolean;
}

export function IconButton({
  icon,
  label,
  onPress,
  color = 'text',
  size = 24,
  isDisabled = false,
}: IconButtonProps): ReactNode {
  const colors = useColors();
  const { isPending, submit } = useSingleSubmit(onPress);
  return (
    <Touchable
      aria-label={label}
      disabled={isDisabled}
      onPress={submit}
      className={clsx('size-11 items-center justify-center', isDisabled && 'opacity-30')}
    >
      {isPending ? (
        <ActivityIndicator color={colors[color]} />
      ) : (
        <Icon name={icon} size={size} color={color} />
      )}
    </Touchable>
  );
}
