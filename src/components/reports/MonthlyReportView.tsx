import { sumBy } from 'es-toolkit/math';
import { formatAmount, formatQuantity } from '@skaftin/domain/money';
import {
  getAdmissionTotal,
  getFundsIdentity,
  getNetRevenueCents,
  type MerchantRevenue,
  type MonthlyReport,
} from '@skaftin/domain/reports';
import { Banner } from '../ui/Banner';
import { Card } from '../ui/Card';
import { GradientCard } from '../ui/GradientCard';
import { ListGroup } from '../ui/ListGroup';
import { ListRow } from '../ui/ListRow';
import { SectionTitle } from '../ui/SectionTitle';
import { FundsTable } from './FundsTable';
import { ResidenceMealsRow } from './ResidenceMealsRow';

interface MonthlyReportViewProps {
  report: MonthlyReport;
  onOpenReconciliation: () => void;
}

export function MonthlyReportView({ report, onOpenReconciliation }: MonthlyReportViewProps) {
  const { funds, residences, merchants } = report;
  const { movements, holdings, differenceCents } = getFundsIdentity(funds);
  const revenueText = formatAmount(sumBy(merchants, getNetRevenueCents));
  const admissionText = formatQuantity(sumBy(residences, getAdmissionTotal), 'meal');

  return (
    <>
      <GradientCard
        label="Lunch vouchers issued"
        value={formatAmount(funds.issuedCents)}
        caption={`${revenueText} in takings · ${admissionText}`}
      />
      {differenceCents === 0 ? (
        <Banner tone="success" message="Every cent is accounted for" />
      ) : (
        <Banner
          tone="error"
          title={`The books are out by ${formatAmount(Math.abs(differenceCents))}`}
          message={`The total held is ${differenceCents > 0 ? 'more' : 'less'} than the closing balance.`}
          action={{ label: 'See the nightly check', onPress: onOpenReconciliation }}
        />
      )}

      <SectionTitle title="Voucher money" />
      <Card>
        <FundsTable {...movements} />
      </Card>
      <Card>
        <FundsTable {...holdings} />
      </Card>

      <SectionTitle title="Meals by dining hall" />
      <ListGroup>
        {residences.length === 0 && (
          <ListRow
            icon="restaurant-outline"
            tone="neutral"
            title="No meals"
            caption="Nobody was admitted in this month"
          />
        )}
        {residences.map((residence) => (
          <ResidenceMealsRow key={residence.residenceId} residence={residence} />
        ))}
      </ListGroup>

      <SectionTitle title="Takings by shop" />
      <ListGroup>
        {merchants.length === 0 && (
          <ListRow
            icon="storefront-outline"
            tone="neutral"
            title="No takings"
            caption="No shop was paid in this month"
          />
        )}
        {merchants.map((merchant) => (
          <ListRow
            key={merchant.merchantId}
            title={merchant.shopName}
            caption={formatPayments(merchant)}
            value={formatAmount(getNetRevenueCents(merchant))}
          />
        ))}
      </ListGroup>
    </>
  );
}

function formatPayments({ paymentCount, refundCents }: MerchantRevenue): string {
  const payments = formatQuantity(paymentCount, 'payment');
  return refundCents > 0 ? `${payments}\n${formatAmount(refundCents)} refunded` : payments;
}
