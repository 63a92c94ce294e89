import type { ReactNode } from 'react';

import { spacing } from '@/constants/theme';

import { EqualColumns } from './EqualColumns';

interface ButtonRowProps {
  children: ReactNode;
}

/** Buttons side by side, stacked on a narrow window or at a large text size. */
export function ButtonRow({ children }: ButtonRowProps) {
  return (
    <EqualColumns minColumnWidth={134} gap={spacing.md}>
      {children}
    </EqualColumns>
  );
}
