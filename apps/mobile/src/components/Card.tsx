import { Children, Fragment, isValidElement, type ReactNode } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { usePalette } from '@/theme/palettes';
import { layout, radius, space } from '@/theme/scale';
import { Type } from './Type';

export function Card({ style, ...props }: ViewProps) {
  const { card, cardEdge } = usePalette();
  return (
    <View
      {...props}
      style={[styles.card, { backgroundColor: card, borderColor: cardEdge }, style]}
    />
  );
}

export function Divider() {
  return <View style={{ height: 1, backgroundColor: usePalette().line }} />;
}

/** Puts a line between its children. */
export function Divided({ children }: { children: ReactNode }) {
  return Children.toArray(children)
    .filter(isValidElement)
    .map((child, index) => (
      <Fragment key={child.key}>
        {index > 0 && <Divider />}
        {child}
      </Fragment>
    ));
}

export function RowCard({ children }: { children: ReactNode }) {
  return (
    <Card style={styles.rows}>
      <Divided>{children}</Divided>
    </Card>
  );
}

interface SectionProps {
  title: string;
  note?: string;
  children: ReactNode;
}

export function Section({ title, note, children }: SectionProps) {
  return (
    <View style={layout.tightStack}>
      <Type role="heading" variant="overline" tone="quiet">
        {title}
      </Type>
      {children}
      {note && (
        <Type variant="caption" tone="quiet">
          {note}
        </Type>
      )}
    </View>
  );
}

/** Titled passages of plain text. */
export function Passages({ passages }: { passages: Record<string, string[]> }) {
  return Object.entries(passages).map(([title, paragraphs]) => (
    <Section key={title} title={title}>
      <Card>
        {paragraphs.map((paragraph) => (
          <Type key={paragraph}>{paragraph}</Type>
        ))}
      </Card>
    </Section>
  ));
}

const styles = StyleSheet.create({
  card: { borderRadius: radius.card, borderWidth: 1, padding: space.lg, gap: space.md },
  rows: { paddingVertical: 0, gap: 0 },
});
