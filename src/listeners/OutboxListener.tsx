export function OutboxListener(): null {
  return null;
}
