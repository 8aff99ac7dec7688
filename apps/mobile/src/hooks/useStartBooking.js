import { ROUTES } from '../constants/routes.constants';
import { useOpenTab } from './useOpenTab';

export function useStartBooking() {
  const openTab = useOpenTab();
  return () => openTab(ROUTES.Map);
}
