import { set } from 'date-fns/set';
import { useStore } from 'zustand';
import { Button } from '@/components/Button';
import { Section } from '@/components/Card';
import { Pills } from '@/components/Choices';
import { Sheet } from '@/components/Sheet';
import { DAY } from '@/lib/numbers';
import { SAMPLE_PIN } from './sample-family';
import { switches } from './services';
import { paidFor } from './stand-ins/test-store';
import type { Switches } from './switches';

interface SwitchProps<Name extends keyof Switches> {
  title: string;
  name: Name;
  choices: Record<string, Switches[Name]>;
}

function Switch<Name extends keyof Switches>({ title, name, choices }: SwitchProps<Name>) {
  return (
    <Section title={title}>
      <Pills
        label={title}
        options={Object.entries(choices).map(([label, value]) => ({ label, value }))}
        value={useStore(switches, (state) => state[name])}
        onChange={(value) => switches.setState({ [name]: value })}
      />
    </Section>
  );
}

function ClockSwitch() {
  const offsetMs = useStore(switches, (state) => state.clockOffsetMs);
  const now = Date.now() + offsetMs;
  const at = (hours: number) => offsetMs + set(now, { hours, minutes: 0 }).getTime() - now;
  return (
    <Switch
      title={`Clock: ${new Date(now).toLocaleString('en-GB')}`}
      name="clockOffsetMs"
      choices={{ Real: 0, Noon: at(12), '9 pm': at(21), 'Next day': offsetMs + DAY }}
    />
  );
}

function PendingPurchase() {
  const plan = useStore(switches, (state) => state.pendingPlan);
  if (!plan) return null;
  const answer = (change: Partial<Switches>) => () =>
    switches.setState({ ...change, pendingPlan: null });
  return (
    <Section title={`Pending: ${plan}`}>
      <Button kind="plain" size="small" label="Approve" onPress={answer(paidFor(plan))} />
      <Button kind="plain" size="small" label="Decline" onPress={answer({})} />
    </Section>
  );
}

export function DevPanel({ onClose, onSeed }: { onClose: () => void; onSeed: () => void }) {
  return (
    <Sheet title="Developer panel" onClose={onClose}>
      <Button
        kind="plain"
        label={`Replace all data with a sample family (PIN ${SAMPLE_PIN})`}
        onPress={onSeed}
      />
      <Switch
        title="Catalog"
        name="catalog"
        choices={{ 'Real API': 'api', 'Fake host': 'fixed' }}
      />
      <Switch
        title="Content host"
        name="host"
        choices={{
          Healthy: 'healthy',
          Slow: 'slow',
          Hanging: 'hanging',
          Error: 'error',
          Offline: 'offline',
        }}
      />
      <Switch
        title="Connection"
        name="isOnMobileData"
        choices={{ 'Wi-Fi': false, 'Mobile data': true }}
      />
      <ClockSwitch />
      <Switch title="Speed, in a browser" name="speed" choices={{ '1×': 1, '4×': 4, '16×': 16 }} />
      <Switch
        title="Store"
        name="store"
        choices={{
          Healthy: 'healthy',
          Pending: 'pending',
          Failing: 'failing',
          Hanging: 'hanging',
          Unreachable: 'unreachable',
        }}
      />
      <PendingPurchase />
      <Switch
        title="Subscription"
        name="subscription"
        choices={{ 'None or lapsed': null, Weekly: 'weekly', Monthly: 'monthly', Yearly: 'yearly' }}
      />
      <Switch title="Renewal" name="isOnHold" choices={{ Paid: false, 'On hold': true }} />
      <Switch
        title="Lifetime"
        name="lifetime"
        choices={{ None: 'none', Bought: 'bought', 'Family-shared': 'shared' }}
      />
      <Switch title="Disk" name="isDiskFull" choices={{ 'Has room': false, Full: true }} />
    </Sheet>
  );
}
