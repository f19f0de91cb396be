// A report as it was issued, ready to copy.
import type { ReactElement, ReactNode } from 'react';
import { Card } from '../Card';
import { Section } from '../Section';
import { Text } from '../Text';

export function RawReport({ title, text }: { title: string; text: ReactNode }): ReactElement {
  return (
    <Section title={title}>
      <Card>
        <Text variant="raw" selectable>
          {text}
        </Text>
      </Card>
    </Section>
  );
}
