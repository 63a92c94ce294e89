import { StyleSheet, View } from 'react-native';

import { radius, size, spacing, tones } from '@/constants/theme';
import { useTheme } from '@/src/hooks/useTheme';

import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { TextLink } from './TextLink';
import { useAnnouncement } from './useAnnouncement';

const TONE_ICONS = {
  info: 'information-circle-outline',
  success: 'checkmark-circle-outline',
  warning: 'warning-outline',
  error: 'alert-circle-outline',
} as const satisfies Record<string, IconName>;

type BannerTone = keyof typeof TONE_ICONS;

export interface BannerProps {
  message: string;
  title?: string;
  tone?: BannerTone;
  icon?: IconName;
  action?: { label: string; onPress: () => void };
}

/** Announced whenever its text changes, so `message` should not hold a countdown. */
export function Banner({
  message,
  title,
  tone = 'info',
  icon = TONE_ICONS[tone],
  action,
}: BannerProps) {
  const { colors } = useTheme();
  const { foreground, background } = tones[tone === 'info' ? 'accent' : tone];
  useAnnouncement(title ? `${title}. ${message}` : message);

  return (
    <View style={[styles.banner, { backgroundColor: colors[background] }]}>
      <Icon name={icon} color={foreground} />
      <View style={styles.body}>
        <View accessible role="alert">
          {title ? (
            <Text variant="label" color={foreground}>
              {title}
            </Text>
          ) : null}
          <Text variant={title ? 'caption' : 'label'} color={foreground}>
            {message}
          </Text>
        </View>
        {action && (
          <View style={styles.action}>
            <TextLink {...action} color={foreground} />
            <Icon name="chevron-forward" size={size.iconSmall} color={foreground} />
          </View>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    borderRadius: radius.control,
  },
  body: { flex: 1, justifyContent: 'center' },
  action: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xxs,
    marginTop: -spacing.xs,
    marginBottom: -spacing.md,
  },
});
