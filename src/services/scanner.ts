export type ScannerService = object;
