import type { ReactNode } from 'react';

import { NavigationHeader } from '@/src/components/ui/NavigationHeader';
import { Screen } from '@/src/components/ui/Screen';
import type { CodeScannerState } from '@/src/hooks/useCodeScanner';
import type { CodeKind } from '@/src/services/device/CameraPreview';

import { CameraAccessMessage } from './CameraAccessMessage';
import { Viewfinder } from './Viewfinder';

export interface CodeScannerProps {
  /** The result of `useCodeScanner`. */
  scanner: CodeScannerState;
  codeKind: CodeKind;
  title: string;
  /** What to point the camera at. */
  hint: string;
  onClose?: () => void;
  /** Shows a spinner in the frame while a scanned code is being checked. */
  isBusy?: boolean;
  /** Shown above the footer, with or without camera access. */
  banner?: ReactNode;
  /** Shown with or without camera access, so its controls must suit dark and plain backgrounds. */
  footer?: ReactNode;
  /** Skips the bottom inset, which the tab bar owns. */
  hasTabBar?: boolean;
}

/** A whole screen: the camera, or the reason that it is not available. */
export function CodeScanner(props: CodeScannerProps) {
  const { scanner, codeKind, title, onClose, banner, footer, hasTabBar } = props;
  const { status } = scanner;

  if (status === 'checking' || status === 'granted') return <Viewfinder {...props} />;

  return (
    <Screen
      isCentered
      hasTabBar={hasTabBar}
      isFocused={scanner.isFocused}
      header={<NavigationHeader title={title} onClose={onClose} />}
      footer={
        <>
          {banner}
          {footer}
        </>
      }
    >
      <CameraAccessMessage
        status={status}
        codeKind={codeKind}
        onRequestAccess={scanner.requestAccess}
        onOpenSettings={scanner.openSettings}
      />
    </Screen>
  );
}
