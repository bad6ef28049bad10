import type { Href } from 'expo-router';
import type { MenuItem } from '../ui/Menu';
import { openScreen } from './navigate';

export function createLinkItem({
  href,
  ...item
}: Omit<MenuItem, 'onSelect'> & { readonly href: Href }): MenuItem {
  return { ...item, onSelect: () => openScreen(href) };
}
