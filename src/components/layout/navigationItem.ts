import type { IconName } from '@/components/common';

export interface NavigationItem<Key extends string = string> {
  key: Key;
  label: string;
  icon: IconName;
  badgeCount?: number;
}

export function getAccessibilityLabel({ label, badgeCount = 0 }: NavigationItem): string {
  return badgeCount > 0 ? `${label}, ${badgeCount} unread` : label;
}
