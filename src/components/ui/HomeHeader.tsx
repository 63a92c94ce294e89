import { Pressable, StyleSheet, View } from 'react-native';

import { opacity, spacing } from '@/constants/theme';

import { Avatar } from './Avatar';
import { Text } from './Text';

interface HomeHeaderProps {
  /** The line above the title, usually the campus date. */
  caption: string;
  title: string;
  /** The name whose initials the avatar shows. */
  name: string;
  onAvatarPress: () => void;
}

export function HomeHeader({ caption, title, name, onAvatarPress }: HomeHeaderProps) {
  return (
    <View style={styles.header}>
      <View style={styles.text}>
        <Text variant="caption" color="textSecondary" maxFontSizeMultiplier={1.5}>
          {caption}
        </Text>
        <Text role="heading" variant="title" numberOfLines={2}>
          {title}
        </Text>
      </View>
      <Pressable
        role="button"
        aria-label="Open your profile"
        onPress={() => onAvatarPress()}
        style={({ pressed }) => [styles.avatarButton, pressed && styles.pressed]}
      >
        <Avatar name={name} />
      </Pressable>
    </View>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  text: { flex: 1 },
  avatarButton: { padding: spacing.xxs, margin: -spacing.xxs },
  pressed: { opacity: opacity.pressed },
});
