import { useKeepAwake } from 'expo-keep-awake';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '@/components/Button';
import { Screen } from '@/components/Screen';
import { TopBar, type TopBarProps } from '@/components/TopBar';
import { Type } from '@/components/Type';
import type { Subject } from '@/domain/voices/recording';
import { layout, space } from '@/theme/scale';
import { ButtonPair } from './ButtonPair';
import { Prompt } from './Prompt';
import { Script } from './Script';
import { unitOf } from './words';

interface ReadingProps extends Pick<TopBarProps, 'leading' | 'trailing'> {
  subject: Subject;
  marked: number;
  hint: string;
  meter?: ReactNode;
  onStartAgain: () => void;
  onNext: () => void;
}

/** A text gone through a line at a time. The screen stays on, since locking would end it. */
export function Reading({
  subject,
  marked,
  hint,
  meter,
  onStartAgain,
  onNext,
  ...bar
}: ReadingProps) {
  useKeepAwake(undefined, { suppressDeactivateWarnings: true });
  const { title, lines } = subject;
  const last = lines.length > 0 ? 'Finish' : 'Stop';
  return (
    <Screen>
      <View style={[layout.fill, layout.formColumn]}>
        <TopBar title={title} {...bar} />
        {lines.length > 0 ? (
          <>
            <Type
              variant="caption"
              tone="quiet"
              centred
              maxFontSizeMultiplier={1.4}
              style={layout.gutter}
            >
              {hint}
            </Type>
            <Script lines={lines} marked={marked} />
          </>
        ) : (
          <Prompt subject={subject} />
        )}
        <View style={styles.foot}>
          {meter}
          <ButtonPair>
            <Button kind="plain" icon="refresh" label="Start again" onPress={onStartAgain} />
            <Button
              label={marked + 1 < lines.length ? `Next ${unitOf(subject)}` : last}
              onPress={onNext}
            />
          </ButtonPair>
        </View>
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  foot: { gap: space.lg, paddingHorizontal: space.lg, paddingVertical: space.md },
});
