import type { ReactNode } from 'react';

import { IconButton } from '@/components/ui/icon-button';
import { renderReportHtml, type Report } from '@/documents';
import { usePlanFeature } from '@/features/plans';
import { useExportPdf } from '@/features/sharing';
import { useTranslation } from '@/i18n';

/** Shares a report as a PDF, or opens Plan. `buildReport` is undefined until the figures load. */
export function ExportButton({ buildReport }: { buildReport?(): Report }): ReactNode {
  const { t } = useTranslation();
  const { checkIncluded, openPlan } = usePlanFeature('reportExport');
  const exportPdf = useExportPdf();

  async function exportReport(report: Report): Promise<void> {
    if (!(await checkIncluded())) return openPlan();
    const { startDate, endDate } = report.period;
    return exportPdf({
      title: `${report.title.en} ${startDate ? `${startDate} to ${endDate}` : endDate}`,
      logoPath: report.seller.logoPath,
      render: (assets) => renderReportHtml(report, assets),
    });
  }

  return (
    <IconButton
      icon="share-outline"
      label={t('reports.exportPdf')}
      isDisabled={!buildReport}
      onPress={() => buildReport && exportReport(buildReport())}
    />
  );
}
