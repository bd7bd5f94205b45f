export type PermissionName =
  | 'bluetooth'
  | 'notifications'
  | 'exactAlarms'
  | 'camera'
  | 'photoLibrary'
  | 'microphone'
  | 'motion'
  | 'location'
  | 'preciseLocation';

export type SettingsPage = 'app' | 'bluetooth' | 'locationServices';

/**
 * A permission that the platform lacks counts as granted. So does `bluetooth` on iOS, which
 * reports a denial as the Bluetooth state `unauthorized`.
 */
export interface Permissions {
  hasPermission(name: PermissionName): Promise<boolean>;
  /** Shows the system prompt if the OS allows one; for `exactAlarms`, its settings page. */
  requestPermission(name: PermissionName): Promise<boolean>;
  /** Opens `page`, or the app's own page where the OS allows no other. */
  openSettings(page: SettingsPage): Promise<void>;
}
