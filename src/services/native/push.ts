import type { PushService } from '@/services/push';

export const nativePushService: PushService = {};
