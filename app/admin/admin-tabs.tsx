import { ProfileScreen } from '../account/profile-screen';
import { Tab, useTabOptions } from '../navigation/tabs';
import { AdminHomeScreen } from './admin-home-screen';
import { PeopleScreen } from './people/people-screen';
import { SettingsScreen } from './settings/settings-screen';

export function AdminTabs() {
  return (
    <Tab.Navigator screenOptions={useTabOptions()}>
      <Tab.Screen name="Home" component={AdminHomeScreen} />
      <Tab.Screen name="People" component={PeopleScreen} />
      <Tab.Screen name="Settings" component={SettingsScreen} />
      <Tab.Screen name="Profile" component={ProfileScreen} />
    </Tab.Navigator>
  );
}
