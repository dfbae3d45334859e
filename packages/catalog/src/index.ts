export { MAX_BYTES } from './limits';
export * from './manifest';
export * from './media-path';
export * from './records';
export * from './transcript';
