import type { ComponentProps, ReactNode } from 'react';

import type { Entitlement, Plan } from '@/api/schema';
import { Notice } from '@/components/ui/notice';
import { getToday } from '@/domain/dates';
import { useTranslation } from '@/i18n';
import { useSession, useToday } from '@/sync';

import { isUpgrade } from './offers';
import { getResetDate, getUsage, isUsageKind, type LimitKind, type UsageKind } from './usage';
import { openPlan, useEntitlement } from './use-entitlement';

type Actions = ComponentProps<typeof Notice>['actions'];

/** Warns, outside the Plan screen, that the limit of `kind` is near or reached. */
export function UsageNotice({ kind }: { kind: UsageKind }): ReactNode {
  const { t } = useTranslation();
  const entitlement = useEntitlement().data;
  const today = useToday();
  if (!entitlement) return null;
  const { usedCount, limit, level } = getUsage(entitlement, kind, today);
  if (limit === null || level === 'normal') return null;
  const actions = [{ label: t('plans.seePlans'), onPress: () => openPlan(kind) }];
  if (level === 'reached') return <LimitNotice kind={kind} actions={actions} />;
  const message = t(`plans.near.${kind}`, { used: usedCount, limit });
  return <Notice icon="speedometer-outline" message={message} actions={actions} />;
}

/** Warns, outside the Plan screen, that the plan's payment is overdue. */
export function PastDueNotice(): ReactNode {
  const { t } = useTranslation();
  const entitlement = useEntitlement().data;
  if (entitlement?.planStatus !== 'past_due') return null;
  const actions = [{ label: t('plans.pastDue.action'), onPress: () => openPlan() }];
  return <StatusNotice entitlement={entitlement} actions={actions} />;
}

export function LimitNotice({ kind, actions }: { kind: LimitKind; actions?: Actions }): ReactNode {
  const { t, formatDate } = useTranslation();
  const date = formatDate(getResetDate(useToday()), 'dayMonth');
  return (
    <Notice
      tone={isUsageKind(kind) ? 'warning' : 'info'}
      icon={isUsageKind(kind) ? 'speedometer' : 'lock-closed'}
      title={t(`plans.reached.${kind}.title`)}
      message={t(`plans.reached.${kind}.message`, { date })}
      actions={actions}
    />
  );
}

interface StatusNoticeProps {
  entitlement: Entitlement;
  actions?: Actions;
}

export function StatusNotice({ entitlement, actions }: StatusNoticeProps): ReactNode {
  const { t } = useTranslation();
  if (entitlement.planStatus === 'active') return null;
  const plan = t(`plans.names.${entitlement.planId}`);
  const isPastDue = entitlement.planStatus === 'past_due';
  const key = isPastDue ? 'pastDue' : 'cancelled';
  return (
    <Notice
      tone={isPastDue ? 'warning' : 'info'}
      title={t(`plans.${key}.title`, { plan })}
      message={t(`plans.${key}.message`, { plan })}
      actions={actions}
    />
  );
}

interface RequestNoticeProps {
  entitlement: Entitlement;
  plans: Plan[];
}

export function RequestNotice({ entitlement, plans }: RequestNoticeProps): ReactNode {
  const { t, formatDate } = useTranslation();
  const { email } = useSession();
  const request = entitlement.upgradeRequest;
  const plan = plans.find(({ id }) => id === request?.planId);
  if (!request || !plan) return null;
  return (
    <Notice
      icon="time"
      title={t(`plans.requested.${isUpgrade(plan, entitlement) ? 'upgradeTitle' : 'changeTitle'}`)}
      message={t('plans.requested.message', {
        plan: t(`plans.names.${plan.id}`),
        date: formatDate(getToday(new Date(request.createdAt)), 'dayMonth'),
        email: email ?? '',
      })}
    />
  );
}
