import type { CardIdentifier } from '@skaftin/domain/studentIdentifier';
import { CARD_VOUCHER_TITLES } from '@/src/components/cards/cardVoucherLabels';
import { useCardVoucherPreview } from '@/src/hooks/vouchers/useCardVoucher';
import { StudentScanner } from '../cards/student-scanner';
import type { StackScreenProps } from '../navigation/stack';

export function CardVoucherScreen({ navigation, route }: StackScreenProps<'CardVoucher'>) {
  const { action } = route.params;
  const lookup = useCardVoucherPreview();

  async function handleSubmit(student: CardIdentifier) {
    const result = await lookup.run(student);
    if (result.isSuccess && navigation.isFocused()) {
      navigation.navigate('ConfirmCardVoucher', { action, student, preview: result.value });
    }
    return result.isSuccess;
  }

  return (
    <StudentScanner
      codeKind="card"
      title={CARD_VOUCHER_TITLES[action]}
      hint="Scan the student card's barcode"
      submitLabel="Find student"
      request={lookup}
      onSubmit={handleSubmit}
      onClose={navigation.goBack}
    />
  );
}
