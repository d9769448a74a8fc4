import type { ReactNode } from 'react';
import { Keyboard } from 'react-native';

import { useTranslation } from '@/i18n';

import { Icon, type IconName } from '../ui/icon';
import { getControlClassName } from '../ui/input';
import { Text } from '../ui/text';
import { Touchable } from '../ui/touchable';

interface PickerButtonProps {
  label: string;
  valueText: string | null | undefined;
  icon?: IconName;
  hasError?: boolean;
  onPress(): void;
}

/** Looks like a text input, shows the chosen value, and opens a picker. */
export function PickerButton({
  label,
  valueText,
  icon = 'chevron-down',
  hasError = false,
  onPress,
}: PickerButtonProps): ReactNode {
  const { t } = useTranslation();
  const text = valueText ?? t('common.select');
  return (
    <Touchable
      aria-label={`${label}, ${text}`}
      className={getControlClassName(hasError)}
      onPress={() => {
        Keyboard.dismiss();
        onPress();
      }}
    >
      <Text color={valueText ? 'text' : 'muted'} className="flex-1 py-2">
        {text}
      </Text>
      <Icon name={icon} size={18} color="muted" />
    </Touchable>
  );
}
