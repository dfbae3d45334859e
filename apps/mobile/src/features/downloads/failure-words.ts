import type { TransferFailure } from '@/domain/media/transfer';

export const failureWords: Record<TransferFailure, string> = {
  interrupted: 'The download was interrupted',
  'no-space': 'Not enough storage',
  server: 'The server couldn’t send it',
  'wrong-file': 'The file didn’t arrive correctly',
};
