import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Icon, type IconName } from '../ui/icon';
import { Text } from '../ui/text';
import { Tile } from '../ui/tile';
import { Touchable } from '../ui/touchable';
import { Sheet } from './sheet';

export interface Option<Value> {
  value: Value;
  label: string;
  description?: string;
  icon?: IconName;
}

interface OptionSheetProps<Value> {
  title: string;
  options: readonly Option<Value>[];
  value: Value | null;
  onSelect(value: Value): void;
  onClose(): void;
}

/** Picks one of a short, fixed set. It calls `onClose` after `onSelect`. */
export function OptionSheet<Value>({
  title,
  options,
  value,
  onSelect,
  onClose,
}: OptionSheetProps<Value>): ReactNode {
  return (
    <Sheet title={title} onClose={onClose}>
      <View role="radiogroup">
        {options.map((option) => (
          <OptionRow
            key={option.label}
            option={option}
            isSelected={option.value === value}
            onPress={() => {
              onSelect(option.value);
              onClose();
            }}
          />
        ))}
      </View>
    </Sheet>
  );
}

interface OptionRowProps {
  option: Option<unknown>;
  isSelected: boolean;
  onPress(): void;
}

export function OptionRow({ option, isSelected, onPress }: OptionRowProps): ReactNode {
  return (
    <Touchable
      role="radio"
      aria-checked={isSelected}
      onPress={onPress}
      className="min-h-[52px] flex-row items-center gap-3 py-2"
    >
      {option.icon && <Tile icon={option.icon} size={36} />}
      <View className="flex-1">
        <Text weight={isSelected ? 'semibold' : 'regular'}>{option.label}</Text>
        {option.description !== undefined && (
          <Text variant="secondary" color="muted">
            {option.description}
          </Text>
        )}
      </View>
      <Icon
        name={isSelected ? 'checkmark-circle' : 'ellipse-outline'}
        size={24}
        color={isSelected ? 'primary' : 'muted'}
      />
    </Touchable>
  );
}
