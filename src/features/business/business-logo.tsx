import { Image } from 'expo-image';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Tile } from '@/components/ui/tile';
import { getInitials } from '@/domain/initials';
import { useImageUri } from '@/sync';

interface BusinessLogoProps {
  logoPath: string | null;
  tradeName: string;
  size: number;
}

/** The logo on white, as it prints, or the initials while there is no image. */
export function BusinessLogo({ logoPath, tradeName, size }: BusinessLogoProps): ReactNode {
  const { uri } = useImageUri(logoPath);
  if (uri) {
    return (
      <View
        aria-hidden
        className="overflow-hidden rounded-card border border-border bg-white p-1.5"
        style={{ width: size, height: size }}
      >
        <Image source={{ uri }} cachePolicy="none" contentFit="contain" style={{ flex: 1 }} />
      </View>
    );
  }
  if (tradeName.trim() === '') return <Tile icon="storefront-outline" size={size} />;
  return <Tile text={getInitials(tradeName)} size={size} />;
}
