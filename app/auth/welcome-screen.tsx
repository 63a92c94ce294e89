import { useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '@/constants/theme';
import { BrandMark } from '@/src/components/brand/BrandMark';
import { WelcomeIllustration } from '@/src/components/brand/WelcomeIllustration';
import { Banner } from '@/src/components/ui/Banner';
import { Button } from '@/src/components/ui/Button';
import { Screen } from '@/src/components/ui/Screen';
import { ScreenTitle } from '@/src/components/ui/ScreenTitle';
import { Text } from '@/src/components/ui/Text';
import { TextLink } from '@/src/components/ui/TextLink';
import { useWindowLayout } from '@/src/components/ui/useWindowLayout';
import { useWasAccountDeleted } from '@/src/hooks/accounts/useAccountDeletion';
import { useRegistrationDraft } from '@/src/hooks/accounts/useRegistrationDraft';
import type { AuthScreenProps } from './auth-stack';

export function WelcomeScreen({ navigation }: AuthScreenProps<'Welcome'>) {
  const { isShort } = useWindowLayout();
  const wasAccountDeleted = useWasAccountDeleted();
  // A draft exists at mount only after "Start again". Welcome stays below Register for Android Back.
  const [isRestarting] = useState(useRegistrationDraft() !== null);

  useEffect(() => {
    if (isRestarting) navigation.navigate('Register');
  }, [isRestarting, navigation]);

  return (
    <Screen
      isCentered
      header={
        <View style={styles.header}>
          <BrandMark size={40} />
          <Text variant="title" style={styles.appName}>
            Skaftin
          </Text>
          <TextLink label="Privacy" onPress={() => navigation.navigate('Privacy')} />
        </View>
      }
      footer={
        <>
          <Button label="Create an account" onPress={() => navigation.navigate('Register')} />
          <Button
            label="Sign in"
            variant="secondary"
            onPress={() => navigation.navigate('SignIn')}
          />
        </>
      }
    >
      {wasAccountDeleted && <Banner tone="success" message="Your account has been deleted." />}
      <WelcomeIllustration width={isShort ? 200 : 320} />
      <ScreenTitle
        align="center"
        title={'Your campus meals,\nin your pocket'}
        subtitle="Scan in at the dining hall, get your lunch voucher and pay at campus shops."
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  appName: { flex: 1 },
});
