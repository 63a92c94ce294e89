import { useState } from 'react';
import type { Policy } from '@/src/components/settings/policies';
import { ConfirmationSheet } from '@/src/components/ui/ConfirmationSheet';
import { SwitchRow } from '@/src/components/ui/SwitchRow';
import { useCampus } from '@/src/hooks/campus/useCampus';
import { useConfirmedMutation } from '@/src/hooks/data/useConfirmedMutation';

interface PolicySwitchProps {
  policy: Policy;
}

export function PolicySwitch({ policy }: PolicySwitchProps) {
  const { settings } = useCampus();
  // Held in state, so that another admin's change cannot reverse what the open sheet confirms.
  const [shouldEnable, setShouldEnable] = useState(false);
  const { openConfirmation, sheetProps } = useConfirmedMutation('updateSettings', {
    [policy.field]: shouldEnable,
  });
  const actionLabel = shouldEnable ? 'Turn on' : 'Turn off';

  function handleChange(isEnabled: boolean) {
    setShouldEnable(isEnabled);
    openConfirmation();
  }

  return (
    <>
      <SwitchRow
        title={policy.title}
        caption={policy.caption}
        value={policy.isEnabled(settings)}
        onChange={handleChange}
      />
      <ConfirmationSheet
        {...sheetProps}
        icon={policy.icon}
        title={`${actionLabel} “${policy.title}”?`}
        message={shouldEnable ? policy.enableMessage : policy.disableMessage}
        confirmLabel={actionLabel}
        isDestructive={shouldEnable && policy.isDestructive}
      />
    </>
  );
}
