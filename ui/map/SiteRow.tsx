// An airport in one of the map's lists, with the marker that it has or would have.
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { lookOf } from '../../core/map/markers';
import type { Outlook } from '../../core/map/outlook';
import type { MapSite } from '../../core/map/sites';
import { MARKER_SIZES } from '../../core/map/types';
import { HAZARD_NAMES } from '../../core/reports/hazards';
import { useRules } from '../../state/user/useRules';
import { AirportRow } from '../airports/AirportRow';
import { BadgeLine } from '../airports/BadgeLine';
import { Text } from '../Text';
import { MarkerIcon } from './MarkerIcon';

interface SiteRowProps {
  site: MapSite;
  outlook: Outlook;
  /** A few words beside the code. */
  note: string;
}

export function SiteRow({
  site: { icao, name, type },
  outlook: { verdict, hazards },
  note,
}: SiteRowProps): ReactElement {
  const marker = <MarkerIcon look={lookOf(type, verdict, useRules())} size={MARKER_SIZES.large} />;
  return (
    <AirportRow icao={icao} before={marker}>
      <BadgeLine verdict={verdict}>
        <Text variant="figure" style={styles.words}>
          {icao}
          <Text variant="small">{`  ${note}`}</Text>
        </Text>
      </BadgeLine>
      <Text variant="secondary" numberOfLines={1}>
        {name}
      </Text>
      {hazards.length > 0 && (
        <Text variant="label" tone="caution">
          {hazards.map((hazard) => HAZARD_NAMES[hazard]).join(', ')}
        </Text>
      )}
    </AirportRow>
  );
}

const styles = StyleSheet.create({ words: { flexGrow: 1, flexBasis: '50%' } });
