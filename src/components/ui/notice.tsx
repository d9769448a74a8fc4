import type { ReactNode } from 'react';
import { View } from 'react-native';

import { type Tone, tones } from '@/theme/tokens';
import { useColors } from '@/theme/use-colors';

import { Button, type ButtonProps } from './button';
import { Icon, type IconName } from './icon';
import { Text } from './text';

interface NoticeProps {
  message: string;
  title?: string;
  tone?: Exclude<Tone, 'neutral'>;
  icon?: IconName;
  actions?: Pick<ButtonProps, 'label' | 'onPress'>[];
}

/** An inline explanation, warning or error, with optional actions. */
export function Notice({
  message,
  title,
  tone = 'info',
  icon,
  actions = [],
}: NoticeProps): ReactNode {
  const colors = useColors();
  const { foreground, background } = tones[tone];
  const isAlert = tone === 'danger' || tone === 'warning';
  return (
    <View
      role={isAlert ? 'alert' : undefined}
      className="flex-row gap-2.5 rounded-control p-3"
      style={{ backgroundColor: colors[background] }}
    >
      <Icon
        name={icon ?? (isAlert ? 'alert-circle' : 'information-circle')}
        size={20}
        color={foreground}
      />
      <View className="flex-1">
        {title !== undefined && (
          <Text variant="secondary" weight="semibold" color={foreground}>
            {title}
          </Text>
        )}
        <Text variant="secondary">{message}</Text>
        {actions.length > 0 && (
          <View className="-mb-2.5 flex-row flex-wrap gap-x-5">
            {actions.map((action) => (
              <Button key={action.label} variant="link" {...action} />
            ))}
          </View>
        )}
      </View>
    </View>
  );
}
