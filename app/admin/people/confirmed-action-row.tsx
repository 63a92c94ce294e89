import type { MutationName, RequestFields } from '@skaftin/domain/callables';
import { ConfirmationSheet } from '@/src/components/ui/ConfirmationSheet';
import type { IconName } from '@/src/components/ui/Icon';
import { ListRow } from '@/src/components/ui/ListRow';
import { useConfirmedMutation } from '@/src/hooks/data/useConfirmedMutation';

interface ConfirmedActionRowProps<Name extends MutationName> {
  callable: Name;
  fields: RequestFields<Name>;
  icon: IconName;
  /** Labels both the row and the confirm button. */
  label: string;
  question: string;
  consequence: string;
  isDestructive?: boolean;
}

export function ConfirmedActionRow<Name extends MutationName>({
  callable,
  fields,
  icon,
  label,
  question,
  consequence,
  isDestructive,
}: ConfirmedActionRowProps<Name>) {
  const { openConfirmation, sheetProps } = useConfirmedMutation(callable, fields);

  return (
    <>
      <ListRow
        icon={icon}
        tone={isDestructive ? 'error' : 'success'}
        title={label}
        onPress={openConfirmation}
      />
      <ConfirmationSheet
        {...sheetProps}
        testID="action-confirmation"
        isDestructive={isDestructive}
        icon={icon}
        title={question}
        message={consequence}
        confirmLabel={label}
      />
    </>
  );
}
