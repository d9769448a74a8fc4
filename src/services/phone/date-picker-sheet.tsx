import type { ReactElement, ReactNode } from 'react';
import { Modal, Pressable, StyleSheet, Text, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useTranslation } from '@/i18n';
import { getFontFamily } from '@/theme/fonts';
import { MAX_FONT_SCALE, PAGE_PADDING, radii, typeScale } from '@/theme/tokens';
import { useColors } from '@/theme/use-colors';

interface DatePickerSheetProps {
  children: ReactNode;
  onConfirm(): void;
  onDismiss(): void;
}

/** Frames a date control that has no dialog of its own. */
export function DatePickerSheet(props: DatePickerSheetProps): ReactElement {
  const { children, onConfirm, onDismiss } = props;
  const colors = useColors();
  const paddingBottom = useSafeAreaInsets().bottom + PAGE_PADDING;
  const { t, isRtl } = useTranslation();
  const fontFamily = getFontFamily('semibold', t('common.done'), isRtl);
  return (
    <Modal transparent animationType="fade" onRequestClose={onDismiss}>
      <Pressable
        accessibilityRole="button"
        accessibilityLabel={t('common.cancel')}
        onPress={onDismiss}
        style={styles.backdrop}
      />
      <View style={[styles.sheet, { backgroundColor: colors.card, paddingBottom }]}>
        <View style={styles.control}>{children}</View>
        <Pressable accessibilityRole="button" onPress={onConfirm}>
          {({ pressed }) => (
            <View
              style={[
                styles.button,
                { backgroundColor: colors.primary },
                pressed && styles.pressed,
              ]}
            >
              <Text
                maxFontSizeMultiplier={MAX_FONT_SCALE}
                style={[styles.buttonText, { color: colors['on-primary'], fontFamily }]}
              >
                {t('common.done')}
              </Text>
            </View>
          )}
        </Pressable>
      </View>
    </Modal>
  );
}

const styles = StyleSheet.create({
  backdrop: { position: 'absolute', inset: 0, backgroundColor: 'rgba(11, 18, 32, 0.5)' },
  sheet: {
    marginTop: 'auto',
    gap: PAGE_PADDING,
    paddingTop: 24,
    paddingHorizontal: PAGE_PADDING,
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
  },
  control: { alignItems: 'center' },
  button: {
    minHeight: 52,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.control,
  },
  pressed: { opacity: 0.8 },
  buttonText: { fontSize: typeScale.body.fontSize },
});
