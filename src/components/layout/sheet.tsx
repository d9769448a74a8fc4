import { createContext, type ReactNode, use, useRef } from 'react';
import { Animated, Modal, Pressable, ScrollView, View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useTranslation } from '@/i18n';

import { IconButton } from '../ui/icon-button';
import { Text } from '../ui/text';
import { ToastHost } from '../ui/toast';
import { DirectionRoot } from './direction-root';
import { RevealFieldContext, useRevealField } from './reveal-field';
import { useSheetMotion } from './use-sheet-motion';

/** True while the app is locked. A sheet has its own window, which the lock screen cannot cover. */
export const SheetsHiddenContext = createContext(false);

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
export function Sheet({
  title,
  isTitleHidden = false,
  onClose,
  children,
  footer,
  isFullHeight = false,
}: SheetProps): ReactNode {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const isHidden = use(SheetsHiddenContext);
  const { translateY, dragHandlers } = useSheetMotion(onClose);
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      visible={!isHidden}
      aria-label={title}
      onRequestClose={onClose}
    >
      <DirectionRoot>
        <Pressable
          aria-hidden
          focusable={false}
          onPress={onClose}
          className="absolute inset-0 bg-black/50"
        />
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
        <ToastHost />
      </DirectionRoot>
    </Modal>
  );
}

function SheetScrollView({ children }: { children: ReactNode }): ReactNode {
  const scrollViewRef = useRef<ScrollView>(null);
  const contentRef = useRef<View>(null);
  const revealField = useRevealField(scrollViewRef, contentRef);
  return (
    <ScrollView ref={scrollViewRef} keyboardShouldPersistTaps="handled" className="grow-0">
      <View ref={contentRef} className="gap-4 px-4 py-1">
        <RevealFieldContext value={revealField}>{children}</RevealFieldContext>
      </View>
    </ScrollView>
  );
}
