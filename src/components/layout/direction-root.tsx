import type { ReactNode } from 'react';
import { View } from 'react-native';

import { useTranslation } from '@/i18n';

/** Applies the language's layout direction. The app and each modal window need their own. */
export function DirectionRoot({ children }: { children: ReactNode }): ReactNode {
  const { isRtl } = useTranslation();
  return <View style={{ flex: 1, direction: isRtl ? 'rtl' : 'ltr' }}>{children}</View>;
}
