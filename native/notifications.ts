import type { NotificationService } from '@/services/notifications';

export const notifications = {} as NotificationService;
