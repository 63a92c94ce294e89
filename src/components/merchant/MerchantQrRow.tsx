import { ListGroup } from '../ui/ListGroup';
import { ListRow } from '../ui/ListRow';
import { QrCode } from '../ui/QrCode';
import { useWindowLayout } from '../ui/useWindowLayout';

interface MerchantQrRowProps {
  qrPayload: string;
  onPress: () => void;
}

export function MerchantQrRow({ qrPayload, onPress }: MerchantQrRowProps) {
  const { isNarrow, isLargeText } = useWindowLayout();
  return (
    <ListGroup>
      <ListRow
        title="Your shop code"
        caption={isLargeText ? undefined : 'Students scan it to pay. Tap to enlarge or print.'}
        leading={
          <QrCode value={qrPayload} size={isNarrow || isLargeText ? 76 : 100} label="Shop code" />
        }
        onPress={onPress}
      />
    </ListGroup>
  );
}
