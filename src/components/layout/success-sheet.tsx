import { type ReactNode, useEffect } from 'react';
import { View } from 'react-native';

import { playSuccessHaptic } from '../ui/haptics';
import { Icon } from '../ui/icon';
import { Text } from '../ui/text';
import { Sheet } from './sheet';

interface SuccessSheetProps {
  title: string;
  message: string;
  /** `DetailRow`s that summarise the result. */
  children: ReactNode;
  footer: ReactNode;
  onClose(): void;
}

/** Confirms that the server has numbered a document, and offers to send it. */
export function SuccessSheet({
  title,
  message,
  children,
  footer,
  onClose,
}: SuccessSheetProps): ReactNode {
  useEffect(playSuccessHaptic, []);
  return (
    <Sheet isTitleHidden title={title} footer={footer} onClose={onClose}>
      <View className="items-center gap-1">
        <View className="mb-2 mt-2 size-16 items-center justify-center rounded-full bg-income-tint">
          <Icon name="checkmark" size={36} color="income" />
        </View>
        <Text role="heading" variant="title" align="center">
          {title}
        </Text>
        <Text variant="secondary" color="muted" align="center">
          {message}
        </Text>
      </View>
      <View className="rounded-control bg-background px-4 py-2">{children}</View>
    </Sheet>
  );
}
