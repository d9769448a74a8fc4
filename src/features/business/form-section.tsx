import { useStore } from '@tanstack/react-form';
import { type ReactNode, useState } from 'react';
import { View } from 'react-native';

import { Card } from '@/components/ui/card';
import { Icon, type IconName } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';
import { Tile } from '@/components/ui/tile';
import { Touchable } from '@/components/ui/touchable';

import type { BusinessFormValues } from './business-form';
import type { BusinessForm } from './use-business-form';

interface FormSectionProps {
  form: BusinessForm;
  /** The section is open for as long as one of these fields has an error. */
  fieldNames: readonly (keyof BusinessFormValues)[];
  icon: IconName;
  title: string;
  subtitle: string;
  children: ReactNode;
}

/** A card of fields that starts collapsed. Its fields stay mounted, so they are validated. */
export function FormSection({
  form,
  fieldNames,
  icon,
  title,
  subtitle,
  children,
}: FormSectionProps): ReactNode {
  const [isOpen, setIsOpen] = useState(false);
  const hasError = useStore(form.store, ({ fieldMeta }) =>
    fieldNames.some((name) => fieldMeta[name]?.isValid === false),
  );
  // Stored, not derived, so that the section stays open once the user has corrected the error.
  if (hasError && !isOpen) setIsOpen(true);
  return (
    <Card>
      <Touchable
        aria-expanded={isOpen}
        onPress={() => setIsOpen(!isOpen)}
        className="flex-row items-center gap-3 px-4 py-3"
      >
        <Tile icon={icon} />
        <View className="flex-1 gap-0.5">
          <Text weight="medium">{title}</Text>
          <Text variant="secondary" color="muted">
            {subtitle}
          </Text>
        </View>
        <Icon name={isOpen ? 'chevron-up' : 'chevron-down'} size={18} color="muted" />
      </Touchable>
      <View className="gap-4 px-4 pb-4 pt-1" style={{ display: isOpen ? 'flex' : 'none' }}>
        {children}
      </View>
    </Card>
  );
}
