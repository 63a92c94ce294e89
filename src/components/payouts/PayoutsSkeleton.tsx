import { GradientCard } from '../ui/GradientCard';
import { ListSkeleton } from '../ui/ListSkeleton';

export function PayoutsSkeleton() {
  return (
    <>
      <GradientCard label="Still to pay" value={undefined} />
      <ListSkeleton />
    </>
  );
}
