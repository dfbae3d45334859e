import { Phone } from '@/test/phone';

/** An offline phone that holds what an earlier release stored, with its one downloaded chapter. */
export function restored(stored) {
  const phone = new Phone({ time: stored.time });
  for (const name of ['storage', 'secrets']) {
    for (const [key, value] of Object.entries(stored[name]))
      phone[name].data.set(key, JSON.stringify(value));
  }
  phone.files.downloads.data.set('ship-micro.20s.wav', [0]);
  phone.switches.setState({ host: 'offline', store: 'unreachable' });
  return phone;
}
