import type { ReactNode } from 'react';
import { View } from 'react-native';

import type { Tone } from '@/theme/tokens';

import { Button, type ButtonProps } from '../ui/button';
import type { IconName } from '../ui/icon';
import { Text } from '../ui/text';
import { Illustration } from './illustration';

export interface EmptyStateProps {
  icon: IconName;
  title: string;
  message: string;
  tone?: Tone;
  action?: Pick<ButtonProps, 'label' | 'onPress' | 'icon' | 'variant'>;
}

export function EmptyState({ icon, title, message, tone, action }: EmptyStateProps): ReactNode {
  return (
    <View className="items-center gap-2 px-6 py-8">
      <Illustration icon={icon} tone={tone} />
      <Text role="heading" variant="header" align="center" className="mt-2">
        {title}
      </Text>
      <Text variant="secondary" color="muted" align="center" className="max-w-72">
        {message}
      </Text>
      {action && <Button {...action} className="mt-3 min-w-44" />}
    </View>
  );
}
