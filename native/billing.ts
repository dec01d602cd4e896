import type { BillingService } from '@/services/billing';

export const billing = {} as BillingService;
