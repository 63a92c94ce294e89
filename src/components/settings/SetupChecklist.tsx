import { Card } from '../ui/Card';
import type { IconName } from '../ui/Icon';
import { ListRow } from '../ui/ListRow';
import { ProgressBar } from '../ui/ProgressBar';
import { SectionTitle } from '../ui/SectionTitle';
import { Text } from '../ui/Text';

export interface SetupStep {
  icon: IconName;
  title: string;
  caption: string;
  isDone: boolean;
  isDisabled?: boolean;
  onPress: () => void;
}

interface SetupChecklistProps {
  steps: SetupStep[];
}

export function SetupChecklist({ steps }: SetupChecklistProps) {
  const doneCount = steps.filter(({ isDone }) => isDone).length;
  return (
    <Card>
      <SectionTitle title="Get ready for term" />
      <Text color="textSecondary">
        Students can eat and get vouchers once these steps are done.
      </Text>
      <ProgressBar
        progress={doneCount / steps.length}
        label={`${doneCount} of ${steps.length} steps done`}
      />
      {steps.map(({ isDone, ...step }) =>
        isDone ? (
          <ListRow
            key={step.title}
            {...step}
            isFlush
            icon="checkmark"
            tone="success"
            caption="Done"
          />
        ) : (
          <ListRow key={step.title} {...step} isFlush />
        ),
      )}
    </Card>
  );
}
