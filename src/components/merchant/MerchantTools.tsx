import { ListGroup } from '../ui/ListGroup';
import { ListRow } from '../ui/ListRow';
import { SwitchRow } from '../ui/SwitchRow';

interface MerchantToolsProps {
  isSoundMuted: boolean;
  onSoundMutedChange: (isSoundMuted: boolean) => void;
  onNavigate: (routeName: 'Withdrawals' | 'BankDetails' | 'Statement') => void;
}

export function MerchantTools({
  isSoundMuted,
  onSoundMutedChange,
  onNavigate,
}: MerchantToolsProps) {
  return (
    <ListGroup>
      <ListRow
        icon="cash-outline"
        title="Withdrawals"
        caption="Money sent to your bank"
        onPress={() => onNavigate('Withdrawals')}
      />
      <ListRow
        icon="business-outline"
        title="Bank details"
        caption="Where your withdrawals go"
        onPress={() => onNavigate('BankDetails')}
      />
      <ListRow
        icon="document-text-outline"
        title="Monthly statement"
        caption="A spreadsheet for your books"
        onPress={() => onNavigate('Statement')}
      />
      <SwitchRow
        icon={isSoundMuted ? 'volume-mute-outline' : 'volume-high-outline'}
        title="Payment sound"
        caption="Plays when a student pays"
        value={!isSoundMuted}
        onChange={(isSoundOn) => onSoundMutedChange(!isSoundOn)}
      />
    </ListGroup>
  );
}
