import type { PushService } from '@/services/push';

export function createFakePushService(): PushService {
  return {};
}
