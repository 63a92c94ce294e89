import {
  createBottomTabNavigator,
  type BottomTabNavigationOptions,
  type BottomTabScreenProps,
} from '@react-navigation/bottom-tabs';
import type { CompositeScreenProps, RouteProp } from '@react-navigation/native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { spacing, textStyles } from '@/constants/theme';
import { Icon, type IconName } from '@/src/components/ui/Icon';
import { useTheme } from '@/src/hooks/useTheme';
import type { StackScreenProps } from './stack';

const TAB_BAR_HEIGHT = 58;
const TAB_ICON_SIZE = 24;

const TAB_ICONS = {
  Home: { focused: 'home', blurred: 'home-outline' },
  Pay: { focused: 'scan', blurred: 'scan-outline' },
  History: { focused: 'receipt', blurred: 'receipt-outline' },
  People: { focused: 'people', blurred: 'people-outline' },
  Settings: { focused: 'settings', blurred: 'settings-outline' },
  Profile: { focused: 'person', blurred: 'person-outline' },
} as const satisfies Record<string, { focused: IconName; blurred: IconName }>;

export type TabParamList = Record<keyof typeof TAB_ICONS, undefined>;

export type TabScreenProps<Name extends keyof TabParamList> = CompositeScreenProps<
  BottomTabScreenProps<TabParamList, Name>,
  StackScreenProps<'Tabs'>
>;

export const Tab = createBottomTabNavigator<TabParamList>();

/** Returns the `screenOptions` of every role's `Tab.Navigator`. */
export function useTabOptions() {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();

  return ({ route }: { route: RouteProp<TabParamList> }): BottomTabNavigationOptions => ({
    headerShown: false,
    tabBarAccessibilityLabel: route.name,
    tabBarActiveTintColor: colors.accent,
    tabBarInactiveTintColor: colors.textSecondary,
    tabBarAllowFontScaling: false,
    tabBarLabelPosition: 'below-icon',
    tabBarLabelStyle: textStyles.tab,
    tabBarStyle: { height: TAB_BAR_HEIGHT + insets.bottom, paddingTop: spacing.xs, elevation: 0 },
    tabBarIcon: ({ focused }) => (
      <Icon
        name={TAB_ICONS[route.name][focused ? 'focused' : 'blurred']}
        size={TAB_ICON_SIZE}
        color={focused ? 'accent' : 'textSecondary'}
      />
    ),
  });
}
