export * from './cart';
export * from './find-items';
export * from './first-price';
export type { HeldBill } from './kept-bills';
export * from './measure';
export * from './scan-latch';
export * from './tender';
export * from './till';
