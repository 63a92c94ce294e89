import { StyleSheet, View } from 'react-native';
import { BrandMark } from '@/src/components/brand/BrandMark';
import { TextLink } from '@/src/components/ui/TextLink';
import { useSignOut } from '@/src/hooks/accounts/useSignOut';

/** The header of every screen that keeps a signed-in user from their Home. */
export function SignOutHeader() {
  const signOut = useSignOut();
  return (
    <View style={styles.header}>
      <BrandMark size={40} />
      <TextLink label="Sign out" onPress={signOut} />
    </View>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between' },
});
