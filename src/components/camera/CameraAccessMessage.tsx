import { View } from 'react-native';

import type { Tone } from '@/constants/theme';
import { Button } from '@/src/components/ui/Button';
import { EmptyState } from '@/src/components/ui/EmptyState';
import type { CameraStatus } from '@/src/hooks/useCameraAccess';
import type { CodeKind } from '@/src/services/device/CameraPreview';

type NoAccessStatus = Exclude<CameraStatus, 'checking' | 'granted'>;

interface MessageContent {
  title: string;
  advice: string;
  actionLabel: string;
  tone: Tone;
}

const SCAN_SUBJECTS: Record<CodeKind, string> = {
  qr: 'codes',
  card: 'student cards',
  any: 'entry codes and student cards',
};

const CONTENT_BY_STATUS: Record<NoAccessStatus, MessageContent> = {
  undetermined: {
    title: 'Scan with your camera',
    advice: 'No photos are taken or saved.',
    actionLabel: 'Turn on camera',
    tone: 'accent',
  },
  denied: {
    title: 'Camera access is needed',
    advice: 'Choose Allow when asked.',
    actionLabel: 'Turn on camera',
    tone: 'warning',
  },
  blocked: {
    title: 'Camera access is off',
    advice: 'You can allow it in Settings.',
    actionLabel: 'Open Settings',
    tone: 'warning',
  },
  failed: {
    title: "The camera didn't start",
    advice: 'Close any other app that is using it.',
    actionLabel: 'Try again',
    tone: 'error',
  },
};

interface CameraAccessMessageProps {
  status: NoAccessStatus;
  codeKind: CodeKind;
  onRequestAccess: () => void;
  onOpenSettings: () => void;
}

export function CameraAccessMessage({
  status,
  codeKind,
  onRequestAccess,
  onOpenSettings,
}: CameraAccessMessageProps) {
  const { title, advice, actionLabel, tone } = CONTENT_BY_STATUS[status];
  const onPress = status === 'blocked' ? onOpenSettings : onRequestAccess;

  return (
    <View>
      <EmptyState
        icon="camera-outline"
        tone={tone}
        title={title}
        message={`Skaftin needs the camera to scan ${SCAN_SUBJECTS[codeKind]}. ${advice}`}
        action={{ label: actionLabel, variant: 'primary', onPress }}
      />
      {status === 'denied' && (
        <Button label="Open Settings" variant="text" onPress={onOpenSettings} />
      )}
    </View>
  );
}
