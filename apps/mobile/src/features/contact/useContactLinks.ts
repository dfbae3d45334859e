import { useNotify } from '@/components/Notice';
import { useApp } from '@/core/app-context';

/** These lead out of the app, so they belong behind the PIN only. */
export function useContactLinks() {
  const { contact } = useApp();
  const notify = useNotify();
  const link = (address: string, url: string, message: string) => ({
    address,
    open: () => contact.open(url).catch(() => notify({ icon: 'alert-circle', message })),
  });
  const { email, privacyPolicyUrl: policy } = contact;
  return {
    email: email ? link(email, `mailto:${email}`, 'No mail app would open') : null,
    policy: policy ? link(policy, policy, 'No browser would open') : null,
  };
}
