import { MINUTE_MS, type EpochMs } from '@skaftin/domain/campusTime';
import { useClockValue } from '@/src/hooks/useNow';
import { Badge } from '../ui/Badge';

const MINUTES_PER_HOUR = 60;

interface CutoffCountdownProps {
  cutoffAt: EpochMs;
}

export function CutoffCountdown({ cutoffAt }: CutoffCountdownProps) {
  const minuteCount = useClockValue((now) => Math.max(0, Math.ceil((cutoffAt - now) / MINUTE_MS)));
  const hours = Math.floor(minuteCount / MINUTES_PER_HOUR);
  const minutes = minuteCount % MINUTES_PER_HOUR;
  return (
    <Badge tone="warning" label={hours > 0 ? `${hours}h ${minutes}m left` : `${minutes}m left`} />
  );
}
