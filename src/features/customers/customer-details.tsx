import type { ReactNode } from 'react';
import { View } from 'react-native';

import type { Customer } from '@/api/schema';
import { formatPhone } from '@/components/data/contact-row';
import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { Icon, type IconName } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';
import { useTranslation } from '@/i18n';
import { useBusiness } from '@/sync';

interface CustomerDetailsProps {
  customer: Customer;
  onEdit(): void;
}

export function CustomerDetails({ customer, onEdit }: CustomerDetailsProps): ReactNode {
  const { t, isRtl } = useTranslation();
  const business = useBusiness();
  const { phone, email, address, trn } = customer;
  return (
    <Card className="px-4 py-2">
      {phone !== null && <DetailLine icon="call-outline" text={formatPhone(phone, isRtl)} />}
      {email !== null && <DetailLine icon="mail-outline" text={email} />}
      {address !== null && <DetailLine icon="location-outline" text={address} />}
      {trn !== null && business?.vatRegistered && (
        <DetailLine icon="ribbon-outline" text={t('fields.trnValue', { trn })} />
      )}
      {phone === null && email === null && (
        <Button
          variant="link"
          icon="add-circle-outline"
          className="self-start"
          label={t('customers.detail.addContact')}
          onPress={onEdit}
        />
      )}
    </Card>
  );
}

function DetailLine({ icon, text }: { icon: IconName; text: string }): ReactNode {
  return (
    <View className="flex-row gap-3 py-1.5">
      <Icon name={icon} size={18} color="muted" />
      <Text selectable variant="secondary" className="flex-1">
        {text}
      </Text>
    </View>
  );
}
