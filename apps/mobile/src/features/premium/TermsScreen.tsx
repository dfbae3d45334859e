import { Passages } from '@/components/Card';
import { Page } from '@/components/Page';

const terms = {
  'What you get': [
    'Premium opens every story, soundscape and du’a, and lets you download stories. It is for your own household’s listening. The free library needs no purchase.',
  ],
  Renewal: [
    'Weekly, Monthly and Yearly are subscriptions. The App Store or Google Play charges your account when you confirm, and again at the start of each period.',
    'To stop that, cancel in the store’s subscription settings at least 24 hours before the period ends. Premium lasts until the end of the time you paid for.',
  ],
  Lifetime: [
    'Lifetime is one payment, and works on devices that use the same store account. Where the plan is marked Family Sharing, your store family has it too.',
    'Buying Lifetime doesn’t cancel a subscription.',
  ],
  Refunds: ['The store takes the payment, so refunds follow its rules and are asked for there.'],
};

export function TermsScreen() {
  return (
    <Page title="Terms">
      <Passages passages={terms} />
    </Page>
  );
}
