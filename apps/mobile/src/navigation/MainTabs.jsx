import {
  mdiCalendarCheck,
  mdiCalendarCheckOutline,
  mdiClipboardText,
  mdiClipboardTextOutline,
  mdiHome,
  mdiHomeOutline,
  mdiMapMarker,
  mdiMapMarkerOutline,
  mdiTrophy,
  mdiTrophyOutline,
} from '@mdi/js';
import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { useIsFocused } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { ROUTES } from '../constants/routes.constants';
import { HomeScreen } from '../screens/Home/HomeScreen';
import { MapScreen } from '../screens/Map/MapScreen';
import { ReservationsScreen } from '../screens/Reservations/ReservationsScreen';
import { RoundsScreen } from '../screens/Scorecard/RoundsScreen';
import { TournamentsScreen } from '../screens/Tournaments/TournamentsScreen';
import { layoutStyles } from '../styles/layout.styles';
import { CapsuleTabBar } from './CapsuleTabBar';

const Tab = createBottomTabNavigator();

const TABS = [
  [ROUTES.Home, HomeScreen, mdiHomeOutline, mdiHome],
  [ROUTES.Map, MapScreen, mdiMapMarkerOutline, mdiMapMarker],
  [ROUTES.Reservations, ReservationsScreen, mdiCalendarCheckOutline, mdiCalendarCheck],
  [ROUTES.Tournaments, TournamentsScreen, mdiTrophyOutline, mdiTrophy],
  [ROUTES.Scorecard, RoundsScreen, mdiClipboardTextOutline, mdiClipboardText],
];

/** In a browser the other tabs stay laid out behind the open one, where the Tab key would go. */
function TabScene({ children }) {
  return (
    <View inert={!useIsFocused()} style={layoutStyles.fill}>
      {children}
    </View>
  );
}

export function MainTabs() {
  const { t } = useTranslation();

  return (
    <Tab.Navigator
      screenOptions={{ headerShown: false }}
      screenLayout={({ children }) => <TabScene>{children}</TabScene>}
      tabBar={(props) => <CapsuleTabBar {...props} />}
    >
      {TABS.map(([name, screen, resting, selected]) => (
        <Tab.Screen
          key={name}
          name={name}
          component={screen}
          options={{ tabBarLabel: t(`tabs.${name}`), icons: { resting, selected } }}
        />
      ))}
    </Tab.Navigator>
  );
}
