import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { formatStudentPayload } from '@skaftin/domain/qrPayload';
import { radius, size, spacing } from '@/constants/theme';
import type { QrTokenState } from '@/src/hooks/admissions/useQrToken';
import { EmptyState } from '../ui/EmptyState';
import { QrCode } from '../ui/QrCode';
import { Skeleton } from '../ui/Skeleton';
import { Text } from '../ui/Text';
import { useAnnouncement } from '../ui/useAnnouncement';
import { QrTokenCountdown } from './QrTokenCountdown';

const MAX_WINDOW_HEIGHT_RATIO = 0.4;
const HORIZONTAL_INSET = (size.screenPadding + spacing.lg) * 2;
const EXPIRED_TITLE = 'This code has expired';
const RECONNECT_MESSAGE = 'Reconnect to get a new code.';

export function EntryCode({ token, isExpired, issuedAt, refreshAt, errorMessage }: QrTokenState) {
  const { width, height } = useWindowDimensions();
  const codeSize = Math.floor(Math.min(width - HORIZONTAL_INSET, height * MAX_WINDOW_HEIGHT_RATIO));
  const canRefresh = errorMessage === null;
  useAnnouncement(token && isExpired ? EXPIRED_TITLE : null);

  if (!token && !canRefresh) {
    return (
      <EmptyState icon="qr-code-outline" title="No entry code yet" message={RECONNECT_MESSAGE} />
    );
  }
  if (!token) {
    return (
      <>
        <View style={[styles.skeleton, { width: codeSize }]}>
          <Skeleton height={codeSize - spacing.xxl * 2} borderRadius={radius.control} />
        </View>
        <Skeleton height={spacing.sm} />
        <Text color="textSecondary" align="center">
          Getting your code…
        </Text>
      </>
    );
  }
  return (
    <>
      <View style={isExpired && styles.expired}>
        <QrCode
          testID="entry-code"
          label={isExpired ? 'Expired entry code' : 'Your entry code'}
          value={formatStudentPayload(token)}
          size={codeSize}
        />
      </View>
      {isExpired ? (
        <View>
          <Text variant="section" color="error" align="center">
            {EXPIRED_TITLE}
          </Text>
          <Text variant="caption" color="textSecondary" align="center">
            {RECONNECT_MESSAGE}
          </Text>
        </View>
      ) : (
        <QrTokenCountdown
          issuedAt={issuedAt}
          deadline={canRefresh ? refreshAt : token.expiresAt}
          canRefresh={canRefresh}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  skeleton: { alignSelf: 'center', padding: spacing.xxl },
  expired: { opacity: 0.12 },
});
