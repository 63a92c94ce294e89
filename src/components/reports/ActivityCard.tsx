import { useState } from 'react';
import { formatAmount, formatCount } from '@skaftin/domain/money';
import type { DailyActivity } from '@skaftin/domain/reports';
import { spacing } from '@/constants/theme';
import { Card } from '../ui/Card';
import { EqualColumns } from '../ui/EqualColumns';
import { MetricTab } from './MetricTab';
import { WeekChart } from './WeekChart';

const METRIC_NOUNS = { voucherCount: 'voucher', admissionCount: 'meal' };

interface ActivityCardProps {
  /** In date order, ending with today. */
  days: DailyActivity[];
}

export function ActivityCard({ days }: ActivityCardProps) {
  const [metric, setMetric] = useState<keyof typeof METRIC_NOUNS>('voucherCount');
  const today = days.at(-1);
  if (!today) return null;

  return (
    <Card>
      <EqualColumns minColumnWidth={116} gap={spacing.sm}>
        <MetricTab
          label="Vouchers today"
          value={formatCount(today.voucherCount)}
          caption={formatAmount(today.voucherCents)}
          isSelected={metric === 'voucherCount'}
          onPress={() => setMetric('voucherCount')}
        />
        <MetricTab
          label="Meals today"
          value={formatCount(today.admissionCount)}
          caption="In dining halls"
          isSelected={metric === 'admissionCount'}
          onPress={() => setMetric('admissionCount')}
        />
      </EqualColumns>
      <WeekChart
        bars={days.map((day) => ({ date: day.date, count: day[metric] }))}
        noun={METRIC_NOUNS[metric]}
      />
    </Card>
  );
}
