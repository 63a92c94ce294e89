import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '@/constants/theme';

import { AmountText } from './AmountText';
import type { IconName } from './Icon';
import { ResultMark, type ResultStatus } from './ResultMark';
import { Text } from './Text';
import { useAnnouncement } from './useAnnouncement';

interface ResultViewProps {
  status: ResultStatus;
  /** Overrides the icon of `status`. */
  icon?: IconName;
  /** A formatted amount. */
  amount?: string;
  title: string;
  message?: string;
  /** Shown at full width under the message, such as a `DetailList`. */
  children?: ReactNode;
}

export function ResultView({ status, icon, amount, title, message, children }: ResultViewProps) {
  useAnnouncement([amount, title, message].filter(Boolean).join('. '));
  return (
    <View style={styles.container}>
      <View style={styles.mark}>
        <ResultMark key={status} status={status} icon={icon} />
      </View>
      <View style={styles.text}>
        {amount ? <AmountText value={amount} align="center" /> : null}
        <Text role="heading" variant={amount ? 'section' : 'title'} align="center">
          {title}
        </Text>
        {message ? (
          <Text color="textSecondary" align="center">
            {message}
          </Text>
        ) : null}
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flexGrow: 1, justifyContent: 'center', gap: spacing.lg },
  mark: { alignItems: 'center' },
  text: { gap: spacing.sm, marginBottom: spacing.sm },
});
