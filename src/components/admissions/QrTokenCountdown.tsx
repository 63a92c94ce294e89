import { SECOND_MS, type EpochMs } from '@skaftin/domain/campusTime';
import { useCountdown } from '@/src/hooks/useCountdown';
import { ProgressBar } from '../ui/ProgressBar';
import { Text } from '../ui/Text';

interface QrTokenCountdownProps {
  issuedAt: EpochMs;
  deadline: EpochMs;
  /** With `false`, the token expires at `deadline` instead of being replaced. */
  canRefresh: boolean;
}

export function QrTokenCountdown({ issuedAt, deadline, canRefresh }: QrTokenCountdownProps) {
  const secondCount = useCountdown(deadline);
  const refreshText = secondCount > 0 ? `New code in ${secondCount} s` : 'Getting a new code…';
  return (
    <>
      <ProgressBar
        label="Time left on this code"
        tone={canRefresh ? 'accent' : 'warning'}
        progress={(secondCount * SECOND_MS) / (deadline - issuedAt)}
      />
      <Text color={canRefresh ? 'textSecondary' : 'warning'} align="center" isTabular>
        {canRefresh ? refreshText : `This code will expire in ${secondCount} s`}
      </Text>
    </>
  );
}
