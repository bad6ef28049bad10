import Cable from 'lucide-react-native/icons/cable';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import LogIn from 'lucide-react-native/icons/log-in';
import LogOut from 'lucide-react-native/icons/log-out';
import Unplug from 'lucide-react-native/icons/unplug';

/** The size of these icons in the cells, rows and legend of a panel. */
export const PORT_ICON_SIZE = 16;

export const PORT_ICONS = {
  source: LogIn,
  destination: LogOut,
  patch: Cable,
  reserved: CalendarClock,
  plannedRemoval: Unplug,
};
