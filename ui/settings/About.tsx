// The app's version, whose data it shows, and what it is not.
import type { ReactElement } from 'react';
import { version } from '../../package.json';
import { RowsCard } from '../Card';
import { Row } from '../Row';
import { Section } from '../Section';
import { Text } from '../Text';

export function About(): ReactElement {
  return (
    <Section title="About">
      <RowsCard>
        <Row
          label="Ceilo is no official briefing"
          hint="Reports can be late, missing or wrong. Before you fly, get a briefing from an approved source."
        />
        <Row label="Weather" hint="METARs and TAFs from NOAA's Aviation Weather Center" />
        <Row label="Airports" hint="From OurAirports and its contributors, in the public domain" />
        <Row label="Your data" hint="It stays on this device. NOAA is sent only the codes of airports." />
        <Row label="Version">
          <Text variant="secondary">{version}</Text>
        </Row>
      </RowsCard>
    </Section>
  );
}
