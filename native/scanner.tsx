import type { ScannerService } from '@/services/scanner';

export const scanner = {} as ScannerService;
