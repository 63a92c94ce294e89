import { useNavigation } from '@react-navigation/native';
import { Card } from '@/src/components/ui/Card';
import { ListRow } from '@/src/components/ui/ListRow';
import { NavigationHeader } from '@/src/components/ui/NavigationHeader';
import { Screen } from '@/src/components/ui/Screen';
import { Text } from '@/src/components/ui/Text';

const SECTIONS = [
  {
    icon: 'folder-open-outline',
    title: 'What is kept',
    text: 'Your university keeps your name, email, meals, vouchers and payments to run campus dining. For students, it also keeps a student number, student card, residence and dining plan. For shops, it keeps bank details.',
  },
  {
    icon: 'eye-outline',
    title: 'Who sees it',
    text: "The residence office sees your account and its activity. Dining hall staff see a student's name, number, residence, plan and voucher. A shop sees a first name and initial, never a balance.",
  },
  {
    icon: 'lock-closed-outline',
    title: 'Where it goes',
    text: "It's stored for your university on Google's Firebase. Skaftin has no adverts or tracking. Camera pictures, fingerprints and face scans never leave your phone.",
  },
  {
    icon: 'hand-left-outline',
    title: 'Your choices',
    text: 'Ask the residence office to see or correct your details. You can delete your account from Profile. The university then keeps its residence list, and past records without your name.',
  },
] as const;

export function PrivacyScreen() {
  const navigation = useNavigation();
  return (
    <Screen header={<NavigationHeader title="Privacy" onBack={navigation.goBack} />}>
      {SECTIONS.map(({ icon, title, text }) => (
        <Card key={title}>
          <ListRow icon={icon} title={title} isFlush />
          <Text color="textSecondary">{text}</Text>
        </Card>
      ))}
    </Screen>
  );
}
