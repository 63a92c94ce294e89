import { StyleSheet, View } from 'react-native';

import { radius, size, tones, type Tone } from '@/constants/theme';
import { useTheme } from '@/src/hooks/useTheme';

import { Icon, type IconName } from './Icon';
import { Text } from './Text';

interface IconTileProps {
  icon?: IconName;
  /** Shown when there is no `icon`. */
  initials?: string;
  tone?: Tone;
  /** The 80-point tile that heads a sheet or an empty state. */
  isLarge?: boolean;
  /** Defaults to `isLarge`. */
  isRound?: boolean;
}

export function IconTile({
  icon,
  initials,
  tone = 'accent',
  isLarge = false,
  isRound = isLarge,
}: IconTileProps) {
  const { colors } = useTheme();
  const { foreground, background } = tones[tone];
  return (
    <View
      aria-hidden
      style={[
        styles.tile,
        isLarge && styles.large,
        isRound && styles.round,
        { backgroundColor: colors[background] },
      ]}
    >
      {icon ? (
        <Icon name={icon} size={isLarge ? size.iconLarge : size.icon} color={foreground} />
      ) : (
        <Text
          variant={isLarge ? 'headline' : 'bodyStrong'}
          color={foreground}
          maxFontSizeMultiplier={1}
        >
          {initials}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  tile: {
    width: size.tile,
    height: size.tile,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.tile,
  },
  large: { width: size.tileLarge, height: size.tileLarge, borderRadius: radius.sheet },
  round: { borderRadius: radius.full },
});
