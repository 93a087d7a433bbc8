import { difference, uniq } from 'es-toolkit';
import type { AndroidConfig } from 'expo/config-plugins';

type PermissionElement = AndroidConfig.Manifest.ManifestUsesPermission;

function getPermissionName(element: PermissionElement): string {
  return element.$['android:name'].replace('android.permission.', '');
}

/** Returns the sorted names that remain after Gradle's manifest merger applies `tools:node="remove"`. */
export function mergePermissions(elements: PermissionElement[]): string[] {
  const removedElements = elements.filter((element) => element.$['tools:node'] === 'remove');
  return difference(
    uniq(elements.map(getPermissionName)),
    removedElements.map(getPermissionName),
  ).sort();
}
