import { StyleSheet, View } from 'react-native';
import { SECOND_MS, type EpochMs } from '@skaftin/domain/campusTime';
import { CHARGE_TTL_MS } from '@skaftin/domain/payments';
import { spacing } from '@/constants/theme';
import { useCountdown } from '@/src/hooks/useCountdown';
import { ProgressBar } from '../ui/ProgressBar';
import { Text } from '../ui/Text';

const TOTAL_SECONDS = CHARGE_TTL_MS / SECOND_MS;
const WARNING_SECONDS = 20;

interface ChargeCountdownProps {
  expiresAt: EpochMs;
}

export function ChargeCountdown({ expiresAt }: ChargeCountdownProps) {
  // The estimated server time lags by the network latency, which would otherwise show 2:01.
  const remainingSeconds = Math.min(useCountdown(expiresAt), TOTAL_SECONDS);
  const minutes = Math.floor(remainingSeconds / 60);
  const seconds = String(remainingSeconds % 60).padStart(2, '0');

  return (
    <View style={styles.container}>
      <ProgressBar
        label="Time left to approve"
        progress={remainingSeconds / TOTAL_SECONDS}
        tone={remainingSeconds <= WARNING_SECONDS ? 'warning' : 'accent'}
      />
      <Text variant="caption" color="textSecondary" align="center" isTabular>
        {`Expires in ${minutes}:${seconds}`}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: spacing.sm },
});
