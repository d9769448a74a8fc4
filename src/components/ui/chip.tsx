import { clsx } from 'clsx';
import type { ReactNode } from 'react';
import { ScrollView } from 'react-native';

import { Icon, type IconName } from './icon';
import { Text } from './text';
import { Touchable } from './touchable';

interface ChipProps {
  label: string;
  onPress(): void;
  /** Makes the chip one of a set of choices. Omit it for a chip that performs an action. */
  isSelected?: boolean;
  icon?: IconName;
  accessibilityLabel?: string;
}

export function Chip({
  label,
  onPress,
  isSelected,
  icon,
  accessibilityLabel = label,
}: ChipProps): ReactNode {
  const color = isSelected ? 'on-primary' : 'text';
  return (
    <Touchable
      role={isSelected === undefined ? 'button' : 'radio'}
      aria-checked={isSelected}
      aria-label={accessibilityLabel}
      onPress={onPress}
      hitSlop={2}
      className={clsx(
        'min-h-10 max-w-64 flex-row items-center gap-1.5 rounded-full border px-4',
        isSelected ? 'border-primary bg-primary' : 'border-border bg-card',
      )}
    >
      {icon && <Icon name={icon} size={16} color={color} />}
      <Text variant="secondary" weight="medium" color={color} numberOfLines={1} className="shrink">
        {label}
      </Text>
    </Touchable>
  );
}

/** One scrolling line of chips that extends through the page padding to the screen's edges. */
export function ChipRow({ children }: { children: ReactNode }): ReactNode {
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      className="-mx-4 shrink-0 grow-0"
      contentContainerClassName="gap-2 px-4 py-0.5"
    >
      {children}
    </ScrollView>
  );
}
