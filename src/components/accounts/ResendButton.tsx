import type { EpochMs } from '@skaftin/domain/campusTime';
import { useCountdown } from '@/src/hooks/useCountdown';
import { Button } from '../ui/Button';

interface ResendButtonProps {
  resendAt: EpochMs | null;
  isLoading: boolean;
  onPress: () => void;
}

export function ResendButton({ resendAt, isLoading, onPress }: ResendButtonProps) {
  const remainingSeconds = useCountdown(resendAt ?? 0);
  return (
    <Button
      variant="secondary"
      label={remainingSeconds > 0 ? `Resend email in ${remainingSeconds} s` : 'Resend email'}
      isDisabled={remainingSeconds > 0}
      isLoading={isLoading}
      onPress={onPress}
    />
  );
}
