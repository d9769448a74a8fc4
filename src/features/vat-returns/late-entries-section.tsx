import type { ReactNode } from 'react';

import type { VatReturnReport } from '@/api/schema';
import { ListRow } from '@/components/data/list-row';
import { Section } from '@/components/layout/section';
import { Card } from '@/components/ui/card';
import { Notice } from '@/components/ui/notice';
import { useTranslation } from '@/i18n';

import { openLateEntries } from './navigation';

export function LateEntriesSection({ report }: { report: VatReturnReport }): ReactNode {
  const { t } = useTranslation();
  const { documentCount, outputVatFils, inputVatFils, needsDisclosure } = report.lateEntries;
  if (documentCount === 0) return null;
  return (
    <Section title={t('vatReturn.late.title')}>
      <Card>
        <ListRow
          hasChevron
          title={t('reports.documentCount', { count: documentCount })}
          subtitle={t('vatReturn.late.hint')}
          amountFils={outputVatFils - inputVatFils}
          onPress={() => openLateEntries(report)}
        />
      </Card>
      {needsDisclosure && <DisclosureNotice />}
    </Section>
  );
}

export function DisclosureNotice(): ReactNode {
  const { t } = useTranslation();
  return (
    <Notice
      tone="danger"
      title={t('vatReturn.late.disclosureTitle')}
      message={t('vatReturn.late.disclosure')}
    />
  );
}
