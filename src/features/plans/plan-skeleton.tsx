import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Skeleton } from '@/components/data/skeleton';
import { Card } from '@/components/ui/card';
import { useTranslation } from '@/i18n';

import { USAGE_KINDS } from './usage';

export function PlanSkeleton(): ReactNode {
  const { t } = useTranslation();
  return (
    <View role="progressbar" aria-label={t('common.loading')} className="gap-3">
      <Card className="gap-5 p-4">
        <View className="flex-row items-center gap-3">
          <Skeleton className="size-12" />
          <Skeleton className="h-8 w-32" />
        </View>
        {USAGE_KINDS.map((kind) => (
          <View key={kind} className="gap-2">
            <Skeleton className="h-4 w-36" />
            <Skeleton className="h-2 w-full" />
          </View>
        ))}
      </Card>
      <Skeleton className="mt-3 h-5 w-32" />
      <Skeleton className="h-11" />
      <Card className="gap-2 p-4">
        <Skeleton className="h-5 w-28" />
        <Skeleton className="h-4 w-48" />
      </Card>
    </View>
  );
}
