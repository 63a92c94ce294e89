import { StyleSheet, View } from 'react-native';
import { spacing } from '@/constants/theme';
import { Text } from '../ui/Text';
import { TextLink } from '../ui/TextLink';

interface LinkPromptProps {
  question: string;
  label: string;
  onPress: () => void;
}

export function LinkPrompt({ question, label, onPress }: LinkPromptProps) {
  return (
    <View style={styles.row}>
      <Text color="textSecondary">{question}</Text>
      <TextLink label={label} onPress={onPress} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'center',
    columnGap: spacing.xs,
  },
});
