import { ClosedBanner } from '@/src/components/meals/ClosedBanner';
import { TodaysMeals } from '@/src/components/meals/TodaysMeals';
import { Card } from '@/src/components/ui/Card';
import { EmptyState } from '@/src/components/ui/EmptyState';
import { MonthEndNotice } from '@/src/components/vouchers/MonthEndNotice';
import { VoucherCard } from '@/src/components/vouchers/VoucherCard';
import { useCampus } from '@/src/hooks/campus/useCampus';
import type { StudentDay } from '@/src/hooks/vouchers/useStudentDay';
import { useVoucherAction } from '@/src/hooks/vouchers/useVoucherAction';

interface StudentDaySectionProps {
  day: StudentDay;
}

export function StudentDaySection({ day }: StudentDaySectionProps) {
  const { settings, mealWindows } = useCampus();
  const request = useVoucherAction('requestVoucher', day);
  const cancellation = useVoucherAction('cancelVoucher', day);
  const today = day.dateTime.date;

  if (!day.isLinked) {
    return (
      <Card>
        <EmptyState
          icon="business-outline"
          title="No dining plan yet"
          message="Contact the residence office to link your account."
        />
      </Card>
    );
  }
  return (
    <>
      <ClosedBanner settings={settings} today={today} />
      {settings.monthEndExpiryEnabledAt !== null && <MonthEndNotice today={today} />}
      <VoucherCard day={day} request={request} cancellation={cancellation} />
      <TodaysMeals day={day} mealWindows={mealWindows} />
    </>
  );
}
