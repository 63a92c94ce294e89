import { StyleSheet, View } from 'react-native';

import { spacing } from '@/constants/theme';

import { Text } from './Text';
import { useWindowLayout } from './useWindowLayout';

interface ScreenTitleProps {
  title: string;
  subtitle?: string;
  align?: 'left' | 'center';
}

export function ScreenTitle({ title, subtitle, align }: ScreenTitleProps) {
  const { isNarrow } = useWindowLayout();
  return (
    <View style={styles.container}>
      <Text role="heading" variant={isNarrow ? 'title' : 'headline'} align={align}>
        {title}
      </Text>
      {subtitle ? (
        <Text color="textSecondary" align={align}>
          {subtitle}
        </Text>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: spacing.xs },
});
