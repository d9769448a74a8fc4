import type { ReactNode } from 'react';
import { View } from 'react-native';

import { useTranslation } from '@/i18n';

import { Icon } from './icon';
import { IconButton } from './icon-button';
import { Input } from './input';

interface SearchFieldProps {
  value: string;
  onChangeText(text: string): void;
  placeholder: string;
}

export function SearchField(props: SearchFieldProps): ReactNode {
  const { t } = useTranslation();
  return (
    <Input
      {...props}
      role="searchbox"
      aria-label={t('common.search')}
      autoCapitalize="none"
      autoCorrect={false}
      returnKeyType="search"
      leading={<Icon name="search-outline" size={20} color="muted" />}
      trailing={
        props.value !== '' && (
          <View className="-me-3">
            <IconButton
              icon="close-circle"
              size={18}
              color="muted"
              label={t('common.clearSearch')}
              onPress={() => props.onChangeText('')}
            />
          </View>
        )
      }
    />
  );
}
