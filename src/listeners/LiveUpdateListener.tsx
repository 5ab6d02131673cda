export function LiveUpdateListener(): null {
  return null;
}
