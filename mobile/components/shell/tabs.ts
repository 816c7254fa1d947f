import CalendarDays from 'lucide-react-native/icons/calendar-days';
import CircleUserRound from 'lucide-react-native/icons/circle-user-round';
import Compass from 'lucide-react-native/icons/compass';
import MapPin from 'lucide-react-native/icons/map-pin';
import UsersRound from 'lucide-react-native/icons/users-round';

export const TABS = [
  { route: 'index', path: '/', label: 'tabs.discover', icon: Compass },
  { route: 'places', path: '/places', label: 'tabs.places', icon: MapPin },
  { route: 'calendar', path: '/calendar', label: 'tabs.calendar', icon: CalendarDays },
  { route: 'friends', path: '/friends', label: 'tabs.friends', icon: UsersRound },
  { route: 'profile', path: '/profile', label: 'tabs.profile', icon: CircleUserRound },
] as const;
