import { spacing } from '@/constants/theme';
import { EqualColumns } from '../ui/EqualColumns';
import { FormDateTimeField } from './FormDateTimeField';

interface TimeRangeFieldsProps {
  start: { name: string; label: string };
  end: { name: string; label: string };
}

export function TimeRangeFields({ start, end }: TimeRangeFieldsProps) {
  return (
    <EqualColumns minColumnWidth={120} gap={spacing.md}>
      <FormDateTimeField mode="time" {...start} />
      <FormDateTimeField mode="time" {...end} />
    </EqualColumns>
  );
}
