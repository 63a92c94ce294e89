import type { PreviewCategory } from '@skaftin/domain/callables/roster';
import type { Tone } from '@/constants/theme';
import type { IconName } from '../ui/Icon';

interface CategoryStyle {
  label: string;
  description: string;
  icon: IconName;
  tone: Tone;
}

export const CATEGORY_STYLES: Record<PreviewCategory, CategoryStyle> = {
  invalid: {
    label: 'Invalid',
    description: 'These rows are skipped until you fix them.',
    icon: 'alert-circle-outline',
    tone: 'error',
  },
  new: {
    label: 'New',
    description: 'These students will be added to the roster.',
    icon: 'person-add-outline',
    tone: 'success',
  },
  changed: {
    label: 'Changed',
    description: 'These details will change. Old cards stop working.',
    icon: 'create-outline',
    tone: 'accent',
  },
  absent: {
    label: 'Not in file',
    description: "These students have a dining plan but aren't in this file.",
    icon: 'person-remove-outline',
    tone: 'warning',
  },
  unchanged: {
    label: 'Unchanged',
    description: 'These students already match the file.',
    icon: 'checkmark-outline',
    tone: 'neutral',
  },
};
