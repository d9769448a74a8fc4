import { clsx } from 'clsx';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { useTranslation } from '@/i18n';

import { RowCard } from '../ui/card';

/** A placeholder block. `className` gives its size. */
export function Skeleton({ className }: { className: string }): ReactNode {
  return <View className={clsx('rounded-lg bg-tint', className)} />;
}

export function ListSkeleton({
  rowCount = 6,
  className,
}: {
  rowCount?: number;
  className?: string;
}): ReactNode {
  const { t } = useTranslation();
  return (
    <View accessible role="progressbar" aria-label={t('common.loading')} className={className}>
      <RowCard>
        {Array.from({ length: rowCount }, (_, index) => (
          <View key={index} className="flex-row items-center gap-3 px-4 py-3.5">
            <Skeleton className="size-10" />
            <View className="flex-1 gap-2">
              <Skeleton className="h-3.5 w-3/4" />
              <Skeleton className="h-3 w-1/2" />
            </View>
            <Skeleton className="h-3.5 w-20" />
          </View>
        ))}
      </RowCard>
    </View>
  );
}
