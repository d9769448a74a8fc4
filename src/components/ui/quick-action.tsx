import { clsx } from 'clsx';
import type { ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';

import { Icon, type IconName } from './icon';
import { Text } from './text';
import { Touchable } from './touchable';
import { useSingleSubmit } from './use-single-submit';

/** Up to four labels share 320 points, so they grow less than other text. */
const MAX_LABEL_SCALE = 1.15;
/** Below this width, in points at normal text size, a label takes the smaller size. */
const COMPACT_SCREEN_WIDTH = 350;

interface QuickActionProps {
  icon: IconName;
  label: string;
  isPrimary?: boolean;
  isDisabled?: boolean;
  onPress(): unknown;
}

/** An icon above its label. Several share one row equally. */
export function QuickAction({
  icon,
  label,
  isPrimary = false,
  isDisabled = false,
  onPress,
}: QuickActionProps): ReactNode {
  const { width, fontScale } = useWindowDimensions();
  const { submit } = useSingleSubmit(onPress);
  return (
    <Touchable
      aria-label={label}
      disabled={isDisabled}
      onPress={submit}
      className={clsx('flex-1 items-center gap-1.5', isDisabled && 'opacity-40')}
    >
      <View
        className={clsx(
          'size-12 items-center justify-center rounded-control',
          isPrimary ? 'bg-primary' : 'bg-tint',
        )}
      >
        <Icon name={icon} size={24} color={isPrimary ? 'on-primary' : 'primary'} />
      </View>
      <Text
        variant={width / fontScale < COMPACT_SCREEN_WIDTH ? 'caption' : 'secondary'}
        weight="medium"
        align="center"
        maxFontSizeMultiplier={MAX_LABEL_SCALE}
      >
        {label}
      </Text>
    </Touchable>
  );
}
