import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Skeleton } from '@/components/data/skeleton';
import { Card } from '@/components/ui/card';
import { useTranslation } from '@/i18n';

export function ReportSkeleton(): ReactNode {
  const { t } = useTranslation();
  return (
    <View role="progressbar" aria-label={t('common.loading')} className="gap-3">
      <Card className="gap-3 p-4">
        <Skeleton className="h-4 w-24" />
        <Skeleton className="h-8 w-48" />
        <Skeleton className="mt-5 h-5 w-full" />
        <Skeleton className="my-2 h-5 w-full" />
      </Card>
      <Card className="gap-4 p-4">
        <Skeleton className="h-5 w-24" />
        <Skeleton className="h-52 w-full" />
      </Card>
    </View>
  );
}
