import { StyleSheet, View } from 'react-native';
import type { AdmissionScan } from '@skaftin/domain/admissions';
import { radius, spacing } from '@/constants/theme';
import type { AdmissionOutcome } from '@/src/hooks/admissions/useAdmissionOutcome';
import { useTheme } from '@/src/hooks/useTheme';
import { Button } from '../ui/Button';
import { Icon } from '../ui/Icon';
import { Screen } from '../ui/Screen';
import { Text } from '../ui/Text';
import { useAnnouncement } from '../ui/useAnnouncement';
import { useWindowLayout } from '../ui/useWindowLayout';
import { StatusPill } from './StatusPill';
import { getVerdictText, type VerdictContext } from './verdictText';

const STATUS_STYLES = {
  admitted: { icon: 'checkmark-sharp', color: 'verdictSuccess' },
  refused: { icon: 'close-sharp', color: 'verdictError' },
  unanswered: { icon: 'cloud-offline-outline', color: 'verdictNeutral' },
} as const;

interface VerdictProps {
  outcome: AdmissionOutcome;
  context: VerdictContext;
  countText: string;
  isRetrying: boolean;
  onRetry: (scan: AdmissionScan) => void;
  onDismiss: () => void;
}

/** Covers its parent, so that the camera underneath keeps running. */
export function Verdict({
  outcome,
  context,
  countText,
  isRetrying,
  onRetry,
  onDismiss,
}: VerdictProps) {
  const { colors } = useTheme();
  const { isShort } = useWindowLayout();
  const { icon, color } = STATUS_STYLES[outcome.status];
  const { title, studentName, detail } = getVerdictText(outcome, context);
  const diameter = isShort ? 96 : 150;
  useAnnouncement([title, studentName, detail].filter(Boolean).join('. '));

  const footer =
    outcome.status === 'unanswered' ? (
      <>
        <Button
          label="Retry"
          icon="refresh"
          variant="onGradient"
          isLoading={isRetrying}
          onPress={() => onRetry(outcome.scan)}
        />
        <Button label="Back to camera" variant="onGradientTranslucent" onPress={onDismiss} />
      </>
    ) : (
      <StatusPill text={countText} />
    );

  return (
    <View style={StyleSheet.absoluteFill}>
      <Screen testID="verdict" background={color} isCentered footer={footer}>
        <View style={[styles.disc, { width: diameter, backgroundColor: colors.onVerdict }]}>
          <Icon name={icon} size={diameter * 0.64} color={color} />
        </View>
        <View accessible role="alert" style={styles.text}>
          <Text
            variant="display"
            color="onVerdict"
            align="center"
            style={outcome.status === 'unanswered' && styles.narrowTitle}
          >
            {title}
          </Text>
          {studentName ? (
            <Text variant="subheadline" color="onVerdict" align="center">
              {studentName}
            </Text>
          ) : null}
          <Text variant="bodyLarge" color="onVerdict" align="center">
            {detail}
          </Text>
        </View>
      </Screen>
    </View>
  );
}

const styles = StyleSheet.create({
  disc: {
    aspectRatio: 1,
    alignSelf: 'center',
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.full,
  },
  narrowTitle: { maxWidth: 280, alignSelf: 'center' },
  text: { gap: spacing.md, marginTop: spacing.md },
});
