import { Image } from 'expo-image';
import { Fragment, type ReactNode } from 'react';
import { Platform, View } from 'react-native';
import { FullWindowOverlay } from 'react-native-screens';

const LOGO_MARK = require('../../../assets/logo-mark.png');

/** An iOS sheet is presented above the root view, so only a window overlay covers it. */
const TopLayer = Platform.OS === 'ios' ? FullWindowOverlay : Fragment;

export function LogoMark(): ReactNode {
  return <Image source={LOGO_MARK} contentFit="contain" style={{ width: 88, height: 88 }} />;
}

/** Hides the app without closing its sheets, which may hold typed text. */
export function PrivacyCover(): ReactNode {
  return (
    <TopLayer>
      <View
        testID="privacy-cover"
        className="absolute inset-0 items-center justify-center bg-header"
      >
        <LogoMark />
      </View>
    </TopLayer>
  );
}
