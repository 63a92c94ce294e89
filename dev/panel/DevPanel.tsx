import { useState } from 'react';

import { Banner } from '@/src/components/ui/Banner';
import { ListRow } from '@/src/components/ui/ListRow';

import { TEST_PASSWORD } from '../testLogins';
import type { PanelCommands } from './panelCommands';
import { PanelHandle } from './PanelHandle';
import { PanelSection } from './PanelSection';
import { GENERAL_SECTIONS, SCAN_SECTIONS, type PanelAction } from './panelSections';
import { PanelSheet } from './PanelSheet';

export function DevPanel({ commands }: { commands: PanelCommands }) {
  const [isOpen, setIsOpen] = useState(false);
  const [sections, setSections] = useState(GENERAL_SECTIONS);
  const [clockText, setClockText] = useState<string | null>(null);
  const [runningAction, setRunningAction] = useState<PanelAction | null>(null);
  const [error, setError] = useState<Error | null>(null);

  function handleOpen() {
    setSections(commands.canScan() ? [...SCAN_SECTIONS, ...GENERAL_SECTIONS] : GENERAL_SECTIONS);
    setError(null);
    setClockText(null);
    setIsOpen(true);
    commands.getClockText().then(setClockText, setError);
  }

  async function handleRun(action: PanelAction) {
    setError(null);
    setRunningAction(action);
    await action.run(commands).then(() => setIsOpen(false), setError);
    setRunningAction(null);
  }

  if (!isOpen) return <PanelHandle onPress={handleOpen} />;

  return (
    <PanelSheet
      onClose={() => setIsOpen(false)}
      footer={error && <Banner tone="error" message={error.message} />}
    >
      <ListRow
        isFlush
        icon="time-outline"
        title={clockText ?? 'Reading the campus clock…'}
        caption={`Test logins use the password ${TEST_PASSWORD}`}
      />
      {sections.map((section) => (
        <PanelSection
          key={section.title}
          {...section}
          runningAction={runningAction}
          onRun={handleRun}
        />
      ))}
    </PanelSheet>
  );
}
