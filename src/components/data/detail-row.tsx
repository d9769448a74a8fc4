import type { ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';

import type { ColorName } from '@/theme/tokens';

import { Icon } from '../ui/icon';
import { Money } from '../ui/money';
import { Text } from '../ui/text';
import { Touchable } from '../ui/touchable';

/** Of the window's width. It leaves room for one word of the label beside a chevron. */
const PRESSABLE_AMOUNT_WIDTH_RATIO = 0.45;

type DetailRowProps = {
  label: string;
  isEmphasized?: boolean;
  color?: ColorName;
  /** Opens the list behind the figure. */
  onPress?(): void;
} & ({ value: string } | { amountFils: number });

/** A label and its value on one line, inside a padded card or sheet. */
export function DetailRow({
  label,
  isEmphasized = false,
  color,
  onPress,
  ...content
}: DetailRowProps): ReactNode {
  const { width } = useWindowDimensions();
  const weight = isEmphasized ? 'semibold' : 'regular';
  const Container = onPress ? Touchable : View;
  return (
    <Container
      onPress={onPress}
      className={`flex-row items-center gap-3 py-1 ${onPress ? 'min-h-11' : 'min-h-8'}`}
    >
      <Text
        variant="secondary"
        color={isEmphasized ? 'text' : 'muted'}
        weight={isEmphasized ? 'medium' : 'regular'}
        className={'value' in content ? 'max-w-[50%]' : 'flex-1'}
      >
        {label}
      </Text>
      {'value' in content ? (
        <Text weight={weight} color={color} align="end" className="flex-1">
          {content.value}
        </Text>
      ) : (
        <Money
          fils={content.amountFils}
          weight={weight}
          color={color}
          maxWidth={onPress && width * PRESSABLE_AMOUNT_WIDTH_RATIO}
        />
      )}
      {onPress && <Icon name="chevron-forward" size={16} color="muted" />}
    </Container>
  );
}
