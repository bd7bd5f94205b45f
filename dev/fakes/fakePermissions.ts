import { createEmitter, type Unsubscribe } from '@/services/emitter';
import type { PermissionName, Permissions, SettingsPage } from '@/services/permissions';

export interface FakePermissions extends Permissions {
  setGranted(name: PermissionName, isGranted: boolean): void;
  isGranted(name: PermissionName): boolean;
  getRequestedNames(): PermissionName[];
  getOpenedPages(): SettingsPage[];
  onOpenSettings(listener: (page: SettingsPage) => void): Unsubscribe;
}

/** Every permission starts as granted. */
export function createFakePermissions(): FakePermissions {
  const deniedNames = new Set<PermissionName>();
  const requestedNames: PermissionName[] = [];
  const openedPages: SettingsPage[] = [];
  const settingsRequests = createEmitter<SettingsPage>();

  function isGranted(name: PermissionName): boolean {
    return !deniedNames.has(name);
  }

  return {
    hasPermission: async (name) => isGranted(name),
    async requestPermission(name) {
      requestedNames.push(name);
      return isGranted(name);
    },
    async openSettings(page) {
      openedPages.push(page);
      settingsRequests.emit(page);
    },
    setGranted(name, shouldGrant) {
      if (shouldGrant) deniedNames.delete(name);
      else deniedNames.add(name);
    },
    isGranted,
    getRequestedNames: () => [...requestedNames],
    getOpenedPages: () => [...openedPages],
    onOpenSettings: settingsRequests.subscribe,
  };
}
