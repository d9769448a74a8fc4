import { type ReactNode, useMemo, useState } from 'react';
import { View } from 'react-native';

import type { Customer } from '@/api/schema';
import { ListRow } from '@/components/data/list-row';
import { Card } from '@/components/ui/card';
import { Chip, ChipRow } from '@/components/ui/chip';
import { IconButton } from '@/components/ui/icon-button';
import { Notice } from '@/components/ui/notice';
import { Text } from '@/components/ui/text';
import { Avatar, Tile } from '@/components/ui/tile';
import { RejectedNotice } from '@/features/sync-status';
import { useTranslation } from '@/i18n';
import { useRecords } from '@/sync';

import { useDraftContext, useEditor, useEditorValue } from '../editor-context';
import { areCustomerDetailsRequired } from '../model/draft-rules';
import { MAX_CHIP_COUNT, sortByRecentUse } from '../model/recent-records';
import { CustomerSheet, type CustomerSheetType } from './customer-sheet';

export function CustomerSection(): ReactNode {
  const { t } = useTranslation();
  const context = useDraftContext();
  const { customer } = context;
  const isRequired = useEditorValue(({ draft }) => areCustomerDetailsRequired(draft, context));
  const [sheetType, setSheetType] = useState<CustomerSheetType | null>(null);
  const openPicker = () => setSheetType('picker');
  return (
    <>
      {customer ? (
        <SelectedCustomer customer={customer} onPress={openPicker} />
      ) : (
        <>
          <Card>
            <ListRow
              leading={isRequired ? <Tile icon="person-add-outline" /> : <Avatar name={null} />}
              title={t(isRequired ? 'editor.customer.choose' : 'common.walkInCustomer')}
              subtitle={t(
                isRequired ? 'editor.customer.requiredHint' : 'editor.customer.walkInHint',
              )}
              trailing={
                <Text variant="secondary" weight="medium" color="link">
                  {t('common.select')}
                </Text>
              }
              onPress={openPicker}
            />
          </Card>
          <CustomerChips />
        </>
      )}
      <RejectedNotice command={customer?.sync?.rejectedCommand} />
      {customer && isRequired && !customer.address && (
        <Notice
          tone="warning"
          icon="location"
          message={t('errors.CUSTOMER_ADDRESS_REQUIRED')}
          actions={[
            { label: t('editor.customer.addAddress'), onPress: () => setSheetType('address') },
          ]}
        />
      )}
      {sheetType && <CustomerSheet type={sheetType} onClose={() => setSheetType(null)} />}
    </>
  );
}

function SelectedCustomer({
  customer,
  onPress,
}: {
  customer: Customer;
  onPress(): void;
}): ReactNode {
  const { t, joinParts } = useTranslation();
  const { store, business } = useEditor();
  const trn = business.vatRegistered ? customer.trn : null;
  const contact = joinParts(customer.address?.replace(/\n/g, ', ') ?? customer.email);
  return (
    <Card className="flex-row items-center pe-1">
      <View className="-me-3 flex-1">
        <ListRow
          leading={<Avatar name={customer.name} />}
          title={customer.name}
          subtitle={trn ? t('fields.trnValue', { trn }) : contact}
          onPress={onPress}
        />
      </View>
      <IconButton
        icon="close-circle"
        size={22}
        color="muted"
        label={t('editor.customer.remove')}
        onPress={() => store.updateDraft({ customerId: null })}
      />
    </Card>
  );
}

function CustomerChips(): ReactNode {
  const { store } = useEditor();
  const customers = useRecords('customers');
  const invoices = useRecords('invoices');
  const recentCustomers = useMemo(() => {
    const activeCustomers = customers.filter(({ archived }) => !archived);
    return sortByRecentUse(activeCustomers, invoices, ({ customerId }) => [customerId]);
  }, [customers, invoices]);
  if (recentCustomers.length === 0) return null;
  return (
    <ChipRow>
      {recentCustomers.slice(0, MAX_CHIP_COUNT).map(({ id, name }) => (
        <Chip
          key={id}
          icon="person-outline"
          label={name}
          onPress={() => store.updateDraft({ customerId: id })}
        />
      ))}
    </ChipRow>
  );
}
