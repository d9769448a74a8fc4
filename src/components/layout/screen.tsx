import { type ReactNode, useRef, useState } from 'react';
import { View } from 'react-native';
import {
  KeyboardAwareScrollView,
  type KeyboardAwareScrollViewRef,
  KeyboardStickyView,
} from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { PAGE_PADDING } from '@/theme/tokens';

import { Header, type HeaderProps } from './header';
import { useRefreshControl } from './refresh-control';
import { RevealFieldContext, useRevealField } from './reveal-field';

interface ScreenProps extends HeaderProps {
  children: ReactNode;
  /** The primary action, pinned at the bottom and above the keyboard. */
  footer?: ReactNode;
  onRefresh?(): Promise<unknown>;
}

/** The frame of every scrolling screen: it owns the header, insets, keyboard and footer. */
export function Screen({ children, footer, onRefresh, ...headerProps }: ScreenProps): ReactNode {
  return (
    <View className="flex-1 bg-background">
      <Header {...headerProps} />
      <ScreenBody
        footer={footer}
        onRefresh={onRefresh}
        hasTopPadding={headerProps.variant === 'editor'}
      >
        {children}
      </ScreenBody>
    </View>
  );
}

interface ScreenBodyProps extends Pick<ScreenProps, 'children' | 'footer' | 'onRefresh'> {
  hasTopPadding?: boolean;
}

/** The part of `Screen` below the header, for a screen that draws its own header. */
export function ScreenBody({
  children,
  footer,
  onRefresh,
  hasTopPadding = true,
}: ScreenBodyProps): ReactNode {
  const insets = useSafeAreaInsets();
  const scrollViewRef = useRef<KeyboardAwareScrollViewRef>(null);
  const contentRef = useRef<View>(null);
  const revealField = useRevealField(scrollViewRef, contentRef);
  const refreshControl = useRefreshControl(onRefresh);
  const [footerHeight, setFooterHeight] = useState(0);
  const hasFooter = Boolean(footer);
  return (
    <>
      <KeyboardAwareScrollView
        ref={scrollViewRef}
        bottomOffset={(hasFooter ? footerHeight : 0) + PAGE_PADDING}
        keyboardShouldPersistTaps="handled"
        refreshControl={refreshControl}
        style={{ flex: 1 }}
        contentContainerStyle={{ flexGrow: 1 }}
      >
        <View
          ref={contentRef}
          className="grow gap-3 px-4"
          style={{
            paddingTop: hasTopPadding ? PAGE_PADDING : 4,
            paddingBottom: 24 + (hasFooter ? 0 : insets.bottom),
          }}
        >
          <RevealFieldContext value={revealField}>{children}</RevealFieldContext>
        </View>
      </KeyboardAwareScrollView>
      {hasFooter && (
        <KeyboardStickyView
          offset={{ opened: insets.bottom }}
          onLayout={(event) => setFooterHeight(event.nativeEvent.layout.height)}
        >
          <ScreenFooter>{footer}</ScreenFooter>
        </KeyboardStickyView>
      )}
    </>
  );
}

export function ScreenFooter({ children }: { children: ReactNode }): ReactNode {
  const insets = useSafeAreaInsets();
  return (
    <View
      className="gap-3 border-t border-border bg-card px-4 pt-3"
      style={{ paddingBottom: insets.bottom + 12 }}
    >
      {children}
    </View>
  );
}
