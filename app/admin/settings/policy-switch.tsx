import { useState } from 'react';
import type { Policy } from '@/src/components/settings/policies';
import { ConfirmationSheet } from '@/src/components/ui/ConfirmationSheet';
import { SwitchRow } from '@/src/components/ui/SwitchRow';
import { useCampus } from '@/src/hooks/campus/useCampus';
import { useCallableMutation } from '@/src/hooks/data/useCallableMutation';

interface PolicySwitchProps {
  policy: Policy;
}

export function PolicySwitch({ policy }: PolicySwitchProps) {
  const { settings } = useCampus();
  const updateSettings = useCallableMutation('updateSettings');
  const [isConfirming, setIsConfirming] = useState(false);
  // Held in state, so that another admin's change cannot reverse what the open sheet confirms.
  const [shouldEnable, setShouldEnable] = useState(false);
  const actionLabel = shouldEnable ? 'Turn on' : 'Turn off';

  function handleChange(isEnabled: boolean) {
    updateSettings.clearError();
    setShouldEnable(isEnabled);
    setIsConfirming(true);
  }

  async function handleConfirm() {
    const result = await updateSettings.run({ [policy.field]: shouldEnable });
    if (result.isSuccess) setIsConfirming(false);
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
        isVisible={isConfirming}
        icon={policy.icon}
        title={`${actionLabel} “${policy.title}”?`}
        message={shouldEnable ? policy.enableMessage : policy.disableMessage}
        confirmLabel={actionLabel}
        isDestructive={shouldEnable && policy.isDestructive}
        isLoading={updateSettings.isRunning}
        errorMessage={updateSettings.errorMessage}
        onConfirm={handleConfirm}
        onCancel={() => setIsConfirming(false)}
      />
    </>
  );
}
