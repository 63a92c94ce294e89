import { useState } from 'react';
import type { MutationName, RequestFields } from '@skaftin/domain/callables';
import { ConfirmationSheet } from '@/src/components/ui/ConfirmationSheet';
import type { IconName } from '@/src/components/ui/Icon';
import { ListRow } from '@/src/components/ui/ListRow';
import { useCallableMutation } from '@/src/hooks/data/useCallableMutation';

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

export function ConfirmedActionRow<Name extends MutationName>(
  props: ConfirmedActionRowProps<Name>,
) {
  const { icon, label, isDestructive } = props;
  const mutation = useCallableMutation(props.callable);
  const [isConfirming, setIsConfirming] = useState(false);

  function handleOpen() {
    mutation.clearError();
    setIsConfirming(true);
  }

  async function handleConfirm() {
    const { isSuccess } = await mutation.run(props.fields);
    if (isSuccess) setIsConfirming(false);
  }

  return (
    <>
      <ListRow
        icon={icon}
        tone={isDestructive ? 'error' : 'success'}
        title={label}
        onPress={handleOpen}
      />
      <ConfirmationSheet
        testID="action-confirmation"
        isVisible={isConfirming}
        isDestructive={isDestructive}
        icon={icon}
        title={props.question}
        message={props.consequence}
        confirmLabel={label}
        isLoading={mutation.isRunning}
        errorMessage={mutation.errorMessage}
        onConfirm={handleConfirm}
        onCancel={() => setIsConfirming(false)}
      />
    </>
  );
}
