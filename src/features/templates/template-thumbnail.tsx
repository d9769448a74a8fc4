import { useQuery } from '@tanstack/react-query';
import { type ReactNode, useMemo } from 'react';

import { Skeleton } from '@/components/data/skeleton';
import { renderInvoiceHtml } from '@/documents';
import { useTranslation } from '@/i18n';
import { useServices } from '@/services/context';
import { useReadImageDataUri, useSession, useToday } from '@/sync';

import { buildExampleInvoice, type ExampleProfile } from './example-invoice';

interface TemplateThumbnailProps {
  profile: ExampleProfile;
  templateId: number;
  name: string;
}

/**
 * Fills its parent with the real document. It omits the embedded fonts, which each of six web views
 * would otherwise decode, and prints the seller's initials when the logo cannot be read.
 */
export function TemplateThumbnail({
  profile,
  templateId,
  name,
}: TemplateThumbnailProps): ReactNode {
  const { t } = useTranslation();
  const { DocumentPreview } = useServices();
  const { userId } = useSession();
  const today = useToday();
  const readImageDataUri = useReadImageDataUri();
  const { data: logoDataUri = null, isLoading } = useQuery({
    queryKey: ['logoDataUri', userId, profile.logoPath],
    queryFn: () => readImageDataUri(profile.logoPath),
    staleTime: Infinity,
  });
  const html = useMemo(
    () =>
      renderInvoiceHtml(buildExampleInvoice({ profile, templateId, today, t }), {
        fonts: null,
        logoDataUri,
      }),
    [profile, templateId, today, t, logoDataUri],
  );

  if (isLoading) return <Skeleton className="flex-1" />;
  return (
    <DocumentPreview
      html={html}
      isInteractive={false}
      accessibilityLabel={t('sharing.preview', { title: name })}
    />
  );
}
