import type { PushService } from '@/services/push';

export const browserPushService: PushService = {};
