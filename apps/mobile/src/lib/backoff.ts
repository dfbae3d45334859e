import { SECOND } from './numbers';

/** How long to leave the host alone after so many failures in a row: 2 s, doubling up to 30. */
export const retryDelayMs = (failures: number) => Math.min(2 ** failures, 30) * SECOND;
