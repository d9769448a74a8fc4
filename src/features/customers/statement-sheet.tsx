import { type ReactNode, useMemo, useState } from 'react';
import { View } from 'react-native';

import type { Business, Customer } from '@/api/schema';
import { DetailRow } from '@/components/data/detail-row';
import { PeriodPicker } from '@/components/form/period-picker';
import { createPeriodSelection } from '@/components/form/period-selection';
import { Sheet } from '@/components/layout/sheet';
import { Button } from '@/components/ui/button';
import { Divider } from '@/components/ui/card';
import { renderReportHtml } from '@/documents';
import type { Period } from '@/domain/periods';
import { getTradeName } from '@/domain/trade-name';
import { DocumentViewer, type PrintableDocument, ShareButtons } from '@/features/sharing';
import { useTranslation } from '@/i18n';
import { type InvoiceSummary, useRecords, useToday } from '@/sync';

import { buildLedger, buildStatement, ENTRY_KINDS, type Statement } from './statement';
import { buildStatementReport } from './statement-report';

interface StatementSheetProps {
  business: Business;
  customer: Customer;
  invoices: readonly InvoiceSummary[];
  onClose(): void;
}

/** A period that is still running ends today, because its closing balance is not yet known. */
function useStatement(invoices: readonly InvoiceSummary[], period: Period): Statement {
  const today = useToday();
  const payments = useRecords('payments');
  const creditNotes = useRecords('creditNotes');
  const { startDate } = period;
  const endDate = startDate <= today && today < period.endDate ? today : period.endDate;
  return useMemo(
    () => buildStatement(buildLedger({ invoices, payments, creditNotes }), { startDate, endDate }),
    [invoices, payments, creditNotes, startDate, endDate],
  );
}

export function StatementSheet({
  business,
  customer,
  invoices,
  onClose,
}: StatementSheetProps): ReactNode {
  const { t, language, formatPeriod } = useTranslation();
  const today = useToday();
  const [selection, setSelection] = useState(() => createPeriodSelection('year', today, null));
  const [isPreviewOpen, setIsPreviewOpen] = useState(false);
  const statement = useStatement(invoices, selection.period);
  const document = useMemo<PrintableDocument>(
    () => ({
      title: `${t('customers.detail.statement')} ${customer.name}`,
      logoPath: business.logoPath,
      render: (assets) =>
        renderReportHtml(buildStatementReport(statement, business, customer), assets),
    }),
    [statement, business, customer, t],
  );
  const values = {
    name: customer.name,
    business: getTradeName(business, language),
    period: formatPeriod(statement.period),
  };
  const shareButtons = (
    <ShareButtons
      share={{
        document,
        recipient: customer,
        subject: t('customers.statement.subject', values),
        text: t('customers.statement.text', values),
      }}
    />
  );
  return (
    <Sheet title={t('customers.statement.title')} footer={shareButtons} onClose={onClose}>
      <PeriodPicker
        value={selection}
        vatCycle={business.vatCycle}
        isVatRegistered={business.vatRegistered}
        onChange={setSelection}
      />
      <StatementSummary statement={statement} />
      <Button
        icon="eye-outline"
        label={t('customers.statement.preview')}
        onPress={() => setIsPreviewOpen(true)}
      />
      {isPreviewOpen && (
        <DocumentViewer
          document={document}
          footer={shareButtons}
          onClose={() => setIsPreviewOpen(false)}
        />
      )}
    </Sheet>
  );
}

function StatementSummary({ statement }: { statement: Statement }): ReactNode {
  const { t } = useTranslation();
  const { openingBalanceFils, totalFilsByKind, closingBalanceFils } = statement;
  const visibleKinds = ENTRY_KINDS.filter(
    (kind) => kind === 'invoice' || kind === 'receipt' || totalFilsByKind[kind] !== 0,
  );
  return (
    <View className="rounded-control bg-background px-4 py-2">
      <DetailRow label={t('customers.statement.openingBalance')} amountFils={openingBalanceFils} />
      {visibleKinds.map((kind) => (
        <DetailRow
          key={kind}
          label={t(`customers.statement.totals.${kind}`)}
          amountFils={totalFilsByKind[kind]}
        />
      ))}
      <Divider className="my-1" />
      <DetailRow
        isEmphasized
        label={t('customers.statement.closingBalance')}
        amountFils={closingBalanceFils}
      />
    </View>
  );
}
