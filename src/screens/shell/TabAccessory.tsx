export function TabAccessory() {
  return null;
}
