import type { ReactNode } from 'react';
import { Animated, Pressable, View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useTranslation } from '@/i18n';

import { IconButton } from '../ui/icon-button';
import { Text } from '../ui/text';
import { Overlay } from './overlay';
import { SheetScrollView } from './sheet-scroll-view';
import { useSheetMotion } from './use-sheet-motion';

export interface SheetProps {
  title: string;
  /** Keeps `title` for screen readers only, when the content has its own heading. */
  isTitleHidden?: boolean;
  onClose(): void;
  children: ReactNode;
  /** Buttons pinned below the content and above the keyboard. */
  footer?: ReactNode;
  /** Gives `children` the full height and no scroll view, for a virtualised list. */
  isFullHeight?: boolean;
}

/** A bottom sheet, open for as long as it is mounted: `{isOpen && <Sheet … />}`. */
export function Sheet(props: SheetProps): ReactNode {
  return (
    <Overlay label={props.title} onClose={props.onClose}>
      <Pressable
        aria-hidden
        focusable={false}
        onPress={props.onClose}
        className="absolute inset-0 bg-black/50"
      />
      <SheetPanel {...props} />
    </Overlay>
  );
}

function SheetPanel({
  title,
  isTitleHidden = false,
  onClose,
  children,
  footer,
  isFullHeight = false,
}: SheetProps): ReactNode {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const { translateY, dragHandlers } = useSheetMotion(onClose);
  return (
    <KeyboardAvoidingView
      behavior="padding"
      keyboardVerticalOffset={-insets.bottom}
      pointerEvents="box-none"
      style={{ flex: 1, justifyContent: 'flex-end', paddingTop: insets.top + 24 }}
    >
      <Animated.View
        style={{ flexShrink: 1, flexGrow: isFullHeight ? 1 : 0, transform: [{ translateY }] }}
      >
        <View
          className="shrink grow rounded-t-sheet bg-card"
          style={{ paddingBottom: insets.bottom + 12 }}
        >
          <View {...dragHandlers}>
            <View className="my-2 h-1 w-9 self-center rounded-full bg-border" />
            {!isTitleHidden && (
              <View className="flex-row items-center pb-1 pe-1.5 ps-4">
                <Text role="heading" variant="header" className="flex-1">
                  {title}
                </Text>
                <IconButton
                  icon="close"
                  color="muted"
                  label={t('common.close')}
                  onPress={onClose}
                />
              </View>
            )}
          </View>
          {isFullHeight ? (
            <View className="flex-1">{children}</View>
          ) : (
            <SheetScrollView>{children}</SheetScrollView>
          )}
          {Boolean(footer) && <View className="gap-3 px-4 pt-3">{footer}</View>}
        </View>
      </Animated.View>
    </KeyboardAvoidingView>
  );
}
