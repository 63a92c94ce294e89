import { StyleSheet } from 'react-native';
import { spacing } from '@/constants/theme';
import { Button } from '../ui/Button';
import { ButtonRow } from '../ui/ButtonRow';
import { Card } from '../ui/Card';
import { IconButton } from '../ui/IconButton';
import { ListRow } from '../ui/ListRow';

interface ScanEntryControlsProps {
  countText: string;
  residenceName: string | undefined;
  isMuted: boolean;
  isCardAdmissionEnabled: boolean;
  isCardMode: boolean;
  onToggleMute: () => void;
  onCardModeChange: (isCardMode: boolean) => void;
  onTypeNumber: () => void;
}

export function ScanEntryControls({
  countText,
  residenceName,
  isMuted,
  isCardAdmissionEnabled,
  isCardMode,
  onToggleMute,
  onCardModeChange,
  onTypeNumber,
}: ScanEntryControlsProps) {
  return (
    <>
      <Card style={styles.status}>
        <ListRow
          isFlush
          title={countText}
          caption={residenceName}
          trailing={
            <IconButton
              variant="tint"
              icon={isMuted ? 'volume-mute-outline' : 'volume-high-outline'}
              label={isMuted ? 'Turn sounds on' : 'Mute sounds'}
              onPress={onToggleMute}
            />
          }
        />
      </Card>
      {isCardMode && (
        <ButtonRow>
          <Button
            label="Entry code"
            accessibilityLabel="Use entry code"
            variant="secondary"
            onPress={() => onCardModeChange(false)}
          />
          <Button label="Type number" onPress={onTypeNumber} />
        </ButtonRow>
      )}
      {isCardAdmissionEnabled && !isCardMode && (
        <Button
          label="Use student card"
          icon="card-outline"
          variant="secondary"
          onPress={() => onCardModeChange(true)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  status: { paddingVertical: spacing.sm, paddingRight: spacing.sm },
});
