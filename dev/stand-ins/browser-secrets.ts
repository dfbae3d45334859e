import type { Secrets } from '@/services/secrets';

export const browserSecrets: Secrets = {
  get: async (key) => localStorage.getItem(`secret/${key}`),
  set: async (key, value) => localStorage.setItem(`secret/${key}`, value),
  remove: async (key) => localStorage.removeItem(`secret/${key}`),
};
