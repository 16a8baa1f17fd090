import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Badge, ProgressBar, Text} from '../../../components';
import type {PlanOverview} from '../../../services/generatedApi';
import {formatDate} from '../../../utils/dates';

function DateStat({label, date}: {label: string; date: string}) {
  return (
    <View className="grow">
      <Text variant="caption" color="on-hero">
        {label}
      </Text>
      <Text weight="bold" color="on-fill">
        {formatDate(date)}
      </Text>
    </View>
  );
}

export function UsageCard({overview}: {overview: PlanOverview}) {
  const {t} = useTranslation(['plan', 'common']);
  const {plan, quota, isQuotaLow, expiresAt} = overview;
  const isFree = plan === 'free';
  const isExhausted = quota.remaining === 0;

  return (
    <View className="gap-3 rounded-card bg-hero p-4">
      <View>
        <View className="flex-row flex-wrap items-center justify-between gap-2">
          <Text variant="label" color="on-hero">
            {t('name', {plan: t(`common:planName.${plan}`)})}
          </Text>
          <Badge
            icon={isQuotaLow ? 'alert-circle' : 'cube'}
            tone={isQuotaLow ? 'warning' : 'success'}
            label={isExhausted ? t('usage.allUsed') : t('usage.left', {count: quota.remaining})}
          />
        </View>
        <View className="mt-1 flex-row items-baseline gap-1.5">
          <Text variant="title" color="on-fill">
            {quota.used}
          </Text>
          <Text weight="semibold" color="on-hero" className="flex-1">
            {t(isFree ? 'usage.ofLifetime' : 'usage.ofMonth', {limit: quota.limit})}
          </Text>
        </View>
      </View>
      <ProgressBar
        isOnHero
        isSegmented={isFree}
        label={t('usage.label')}
        value={quota.used}
        max={quota.limit}
      />
      {(isExhausted || isFree) && (
        <Text variant="caption" color="on-hero">
          {t(isExhausted ? 'usage.keepWorking' : 'usage.freeIncludes')}
        </Text>
      )}
      {expiresAt && quota.resetDate && (
        <View className="flex-row flex-wrap gap-x-4 gap-y-2">
          <DateStat label={t('usage.resets')} date={quota.resetDate} />
          <DateStat label={t('usage.activeUntil')} date={expiresAt} />
        </View>
      )}
    </View>
  );
}
