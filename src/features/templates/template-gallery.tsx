import { clsx } from 'clsx';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Icon } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import { TEMPLATES } from '@/documents';
import { useBusiness } from '@/sync';

import type { ExampleProfile } from './example-invoice';
import { TemplateThumbnail } from './template-thumbnail';
import { useTemplateName } from './use-template-name';

interface TemplateGalleryProps {
  value: number;
  onSelect(templateId: number): void;
  /** Unsaved details to preview. The default is the saved business. */
  profile?: ExampleProfile;
}

/** The six designs in two columns. It does not scroll: put it in a `Sheet` or a `Screen`. */
export function TemplateGallery({ value, onSelect, profile }: TemplateGalleryProps): ReactNode {
  const business = useBusiness();
  const getTemplateName = useTemplateName();
  const previewedProfile = profile ?? business;
  if (!previewedProfile) return null;
  return (
    <View role="radiogroup" className="-mx-1.5 flex-row flex-wrap gap-y-3">
      {TEMPLATES.map(({ id }) => {
        const name = getTemplateName(id);
        const isSelected = id === value;
        return (
          <Touchable
            key={id}
            role="radio"
            aria-label={name}
            aria-checked={isSelected}
            onPress={() => onSelect(id)}
            className="w-1/2 gap-1.5 px-1.5"
          >
            <View
              aria-hidden
              className={clsx(
                'aspect-square overflow-hidden rounded-control border-2 bg-card',
                isSelected ? 'border-link' : 'border-border',
              )}
            >
              <TemplateThumbnail profile={previewedProfile} templateId={id} name={name} />
            </View>
            <View className="flex-row items-center justify-center gap-1">
              {isSelected && <Icon name="checkmark-circle" size={18} color="link" />}
              <Text
                variant="secondary"
                weight={isSelected ? 'semibold' : 'medium'}
                color={isSelected ? 'link' : 'text'}
              >
                {name}
              </Text>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}
