import { GradientCard } from '../ui/GradientCard';
import { ListSkeleton } from '../ui/ListSkeleton';

interface ReportSkeletonProps {
  /** The label of the headline figure. */
  label: string;
}

export function ReportSkeleton({ label }: ReportSkeletonProps) {
  return (
    <>
      <GradientCard label={label} value={undefined} />
      <ListSkeleton rowCount={5} />
    </>
  );
}
