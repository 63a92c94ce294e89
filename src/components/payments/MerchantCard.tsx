import { Icon } from '../ui/Icon';
import { ListGroup } from '../ui/ListGroup';
import { ListRow } from '../ui/ListRow';

interface MerchantCardProps {
  shopName: string;
}

export function MerchantCard({ shopName }: MerchantCardProps) {
  return (
    <ListGroup>
      <ListRow
        icon="storefront-outline"
        title={shopName}
        caption="Approved campus shop"
        trailing={<Icon name="shield-checkmark" color="success" />}
      />
    </ListGroup>
  );
}
