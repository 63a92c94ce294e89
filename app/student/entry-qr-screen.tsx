import { StyleSheet, View } from 'react-native';
import { radius, spacing } from '@/constants/theme';
import { EntryCode } from '@/src/components/admissions/EntryCode';
import { StatusPill } from '@/src/components/admissions/StatusPill';
import { StaleDataBanner } from '@/src/components/connection/StaleDataBanner';
import { getMealStatus } from '@/src/components/meals/mealStatus';
import { Card } from '@/src/components/ui/Card';
import { NavigationHeader } from '@/src/components/ui/NavigationHeader';
import { Screen } from '@/src/components/ui/Screen';
import { Text } from '@/src/components/ui/Text';
import { useWindowLayout } from '@/src/components/ui/useWindowLayout';
import { useQrToken } from '@/src/hooks/admissions/useQrToken';
import { useCampus } from '@/src/hooks/campus/useCampus';
import { useCampusDateTime } from '@/src/hooks/campus/useCampusDateTime';
import { useLastUpdatedText } from '@/src/hooks/campus/useLastUpdatedText';
import { useIsOnline } from '@/src/hooks/data/useConnection';
import { useFullBrightness, useKeepAwake } from '@/src/hooks/useDisplay';
import { useStudentProfile, useStudentResidence } from '@/src/hooks/useStudentProfile';
import type { StackScreenProps } from '../navigation/stack';

/** A long name at a larger scale would push the QR code off the screen. */
const MAX_NAME_FONT_SCALE = 1.3;

export function EntryQrScreen({ navigation }: StackScreenProps<'EntryQr'>) {
  const { settings, mealWindows } = useCampus();
  const dateTime = useCampusDateTime();
  const { data: profile } = useStudentProfile();
  const { data: residence } = useStudentResidence(profile);
  const qrToken = useQrToken();
  const lastUpdatedText = useLastUpdatedText(qrToken.token ? qrToken.issuedAt : null);
  const isOnline = useIsOnline();
  const { isShort } = useWindowLayout();
  const isStale = qrToken.errorMessage !== null;
  useFullBrightness();
  useKeepAwake();

  return (
    <Screen
      background="gradient"
      isCentered
      header={
        <NavigationHeader title="Entry code" color="onGradient" onClose={navigation.goBack} />
      }
    >
      {isStale && <StaleDataBanner isOnline={isOnline} lastUpdatedText={lastUpdatedText} />}
      <Card style={[styles.card, !isShort && styles.tallCard]}>
        {profile && (
          <View accessible style={styles.student}>
            <Text
              variant={isShort ? 'section' : 'title'}
              maxFontSizeMultiplier={MAX_NAME_FONT_SCALE}
              align="center"
            >
              {profile.fullName}
            </Text>
            <Text
              variant={isShort ? 'caption' : 'body'}
              color="textSecondary"
              maxFontSizeMultiplier={MAX_NAME_FONT_SCALE}
              align="center"
            >
              {[profile.studentNumber, residence?.name].filter(Boolean).join(' · ')}
            </Text>
          </View>
        )}
        <EntryCode {...qrToken} />
      </Card>
      {!(isStale && isShort) && <StatusPill {...getMealStatus(settings, mealWindows, dateTime)} />}
    </Screen>
  );
}

const styles = StyleSheet.create({
  card: { borderRadius: radius.sheet },
  tallCard: { paddingVertical: spacing.xxl },
  student: { gap: spacing.xxs },
});
