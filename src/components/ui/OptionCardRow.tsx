import type { ReactNode } from 'react';
import { View } from 'react-native';

import { spacing } from '@/constants/theme';

import { EqualColumns } from './EqualColumns';

interface OptionCardRowProps {
  children: ReactNode;
  /** The accessibility label of the group. */
  label?: string;
  role?: 'radiogroup' | 'group';
}

export function OptionCardRow({ children, label, role = 'group' }: OptionCardRowProps) {
  return (
    <View role={role} aria-label={label}>
      <EqualColumns minColumnWidth={84} gap={spacing.sm}>
        {children}
      </EqualColumns>
    </View>
  );
}
