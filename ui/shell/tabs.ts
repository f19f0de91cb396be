// The five tabs.
import { router } from 'expo-router';
import { GearSixIcon } from 'phosphor-react-native/src/icons/GearSix';
import { MagnifyingGlassIcon } from 'phosphor-react-native/src/icons/MagnifyingGlass';
import { MapTrifoldIcon } from 'phosphor-react-native/src/icons/MapTrifold';
import { NavigationArrowIcon } from 'phosphor-react-native/src/icons/NavigationArrow';
import { SquaresFourIcon } from 'phosphor-react-native/src/icons/SquaresFour';

export const TABS = [
  { path: '/', label: 'Dashboard', icon: SquaresFourIcon },
  { path: '/map', label: 'Map', icon: MapTrifoldIcon },
  { path: '/search', label: 'Search', icon: MagnifyingGlassIcon },
  { path: '/nearby', label: 'Nearby', icon: NavigationArrowIcon },
  { path: '/settings', label: 'Settings', icon: GearSixIcon },
] as const;

export type TabPath = (typeof TABS)[number]['path'];

/** From a screen above the tabs, where navigating would stack a second set of tabs on it. */
export function returnToTab(pathname: TabPath, params?: Record<string, string | number>): void {
  router.dismissTo({ pathname, params });
}
