import { ProfileScreen } from '../account/profile-screen';
import { HistoryScreen } from '../history/history-screen';
import { Tab, useTabOptions } from '../navigation/tabs';
import { MerchantHomeScreen } from './merchant-home-screen';

export function MerchantTabs() {
  return (
    <Tab.Navigator screenOptions={useTabOptions()}>
      <Tab.Screen name="Home" component={MerchantHomeScreen} />
      <Tab.Screen name="History" component={HistoryScreen} />
      <Tab.Screen name="Profile" component={ProfileScreen} />
    </Tab.Navigator>
  );
}
