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
import { useTranslation } from 'react-i18next';
import { ROUTES } from '../constants/routes.constants';
import { HomeScreen } from '../screens/Home/HomeScreen';
import { MapScreen } from '../screens/Map/MapScreen';
import { ReservationsScreen } from '../screens/Reservations/ReservationsScreen';
import { RoundsScreen } from '../screens/Scorecard/RoundsScreen';
import { TournamentsScreen } from '../screens/Tournaments/TournamentsScreen';
import { CapsuleTabBar } from './CapsuleTabBar';

const Tab = createBottomTabNavigator();

const TABS = [
  [ROUTES.Home, HomeScreen, mdiHomeOutline, mdiHome],
  [ROUTES.Map, MapScreen, mdiMapMarkerOutline, mdiMapMarker],
  [ROUTES.Reservations, ReservationsScreen, mdiCalendarCheckOutline, mdiCalendarCheck],
  [ROUTES.Tournaments, TournamentsScreen, mdiTrophyOutline, mdiTrophy],
  [ROUTES.Scorecard, RoundsScreen, mdiClipboardTextOutline, mdiClipboardText],
];

export function MainTabs() {
  const { t } = useTranslation();

  return (
    <Tab.Navigator
      screenOptions={{ headerShown: false }}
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
