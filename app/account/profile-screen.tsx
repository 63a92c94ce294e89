import { useState } from 'react';
import { DisplayNameSheet } from '@/src/components/accounts/DisplayNameSheet';
import { formatEmail } from '@/src/components/accounts/formatEmail';
import { IdentityCard } from '@/src/components/accounts/IdentityCard';
import { ROLE_ICONS, ROLE_LABELS } from '@/src/components/accounts/roleLabels';
import { OfflineBanner } from '@/src/components/connection/OfflineBanner';
import { DetailList } from '@/src/components/ui/DetailList';
import { ListGroup } from '@/src/components/ui/ListGroup';
import { ListRow } from '@/src/components/ui/ListRow';
import { Screen } from '@/src/components/ui/Screen';
import { Text } from '@/src/components/ui/Text';
import { useDisplayNameUpdate } from '@/src/hooks/accounts/useDisplayNameUpdate';
import { useSignOut } from '@/src/hooks/accounts/useSignOut';
import { useIsOnline } from '@/src/hooks/data/useConnection';
import { useUser } from '@/src/hooks/session/useUser';
import type { TabScreenProps } from '../navigation/tabs';
import { StudentDetails } from './student-details';

export function ProfileScreen({ navigation }: TabScreenProps<'Profile'>) {
  const user = useUser();
  const isOnline = useIsOnline();
  const signOut = useSignOut();
  const nameUpdate = useDisplayNameUpdate();
  const [isEditingName, setIsEditingName] = useState(false);
  const shopItems = user.shopName ? [{ label: 'Shop', value: user.shopName }] : [];

  async function handleSaveName(displayName: string) {
    const { isSuccess } = await nameUpdate.run(displayName);
    if (isSuccess) setIsEditingName(false);
  }

  function handleEditName() {
    nameUpdate.clearError();
    setIsEditingName(true);
  }

  return (
    <Screen
      hasTabBar
      header={
        <Text role="heading" variant="title">
          Profile
        </Text>
      }
    >
      {!isOnline && <OfflineBanner />}
      <IdentityCard
        name={user.displayName}
        badge={{ icon: ROLE_ICONS[user.role], label: ROLE_LABELS[user.role] }}
      />
      {user.role === 'student' ? (
        <StudentDetails user={user} />
      ) : (
        <DetailList items={[...shopItems, { label: 'Email', value: formatEmail(user.email) }]} />
      )}
      <ListGroup>
        <ListRow icon="create-outline" title="Edit name" onPress={handleEditName} />
        {user.role === 'merchant' && (
          <ListRow
            icon="business-outline"
            title="Bank details"
            onPress={() => navigation.navigate('BankDetails')}
          />
        )}
        <ListRow
          icon="shield-checkmark-outline"
          title="Privacy"
          onPress={() => navigation.navigate('Privacy')}
        />
      </ListGroup>
      <ListGroup>
        <ListRow
          icon="log-out-outline"
          tone="neutral"
          title="Sign out"
          hasChevron={false}
          onPress={signOut}
        />
        <ListRow
          icon="trash-outline"
          tone="error"
          title="Delete account"
          onPress={() => navigation.navigate('DeleteAccount')}
        />
      </ListGroup>
      <DisplayNameSheet
        isVisible={isEditingName}
        displayName={user.displayName}
        isLoading={nameUpdate.isRunning}
        errorMessage={nameUpdate.errorMessage}
        onSubmit={handleSaveName}
        onClose={() => setIsEditingName(false)}
      />
    </Screen>
  );
}
