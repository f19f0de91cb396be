// Settings: flight categories, units, time and refreshing.
import { router } from 'expo-router';
import { ArrowsClockwiseIcon } from 'phosphor-react-native/src/icons/ArrowsClockwise';
import { ClockIcon } from 'phosphor-react-native/src/icons/Clock';
import { EyeIcon } from 'phosphor-react-native/src/icons/Eye';
import { GaugeIcon } from 'phosphor-react-native/src/icons/Gauge';
import { MountainsIcon } from 'phosphor-react-native/src/icons/Mountains';
import { RulerIcon } from 'phosphor-react-native/src/icons/Ruler';
import { SlidersHorizontalIcon } from 'phosphor-react-native/src/icons/SlidersHorizontal';
import { ThermometerSimpleIcon } from 'phosphor-react-native/src/icons/ThermometerSimple';
import { WindIcon } from 'phosphor-react-native/src/icons/Wind';
import type { ReactElement } from 'react';
import { hasCustomLimits } from '../../core/category/bands';
import { useRules } from '../../state/user/useRules';
import { RowsCard } from '../Card';
import { Page, PageScroll } from '../Page';
import { LinkRow } from '../Row';
import { Section } from '../Section';
import { About } from './About';
import { PickerRow } from './PickerRow';

export function SettingsScreen(): ReactElement {
  const custom = hasCustomLimits(useRules());
  return (
    <Page title="Settings">
      <PageScroll>
        <Section title="Flight categories">
          <RowsCard>
            <LinkRow
              icon={SlidersHorizontalIcon}
              label="Category Editor"
              hint={custom ? 'Your own minimums are on' : 'Set your own minimums and colours'}
              onPress={() => router.navigate('/settings/categories')}
            />
          </RowsCard>
        </Section>
        <Section title="Units">
          <RowsCard>
            <PickerRow
              setting="tempUnit"
              label="Temperature"
              icon={ThermometerSimpleIcon}
              names={{ C: '°C', F: '°F' }}
            />
            <PickerRow setting="windUnit" label="Wind speed" icon={WindIcon} />
            <PickerRow setting="visUnit" label="Visibility" icon={EyeIcon} names={{ km: 'km/m' }} />
            <PickerRow setting="altUnit" label="Altitude" icon={MountainsIcon} />
            <PickerRow setting="pressureUnit" label="Pressure" icon={GaugeIcon} />
            <PickerRow setting="distUnit" label="Distance" icon={RulerIcon} />
          </RowsCard>
        </Section>
        <Section title="Reports">
          <RowsCard>
            <PickerRow
              setting="timeZoneMode"
              label="Time display"
              icon={ClockIcon}
              names={{ local: 'Local' }}
            />
            <PickerRow
              setting="refreshMin"
              label="Auto-refresh"
              icon={ArrowsClockwiseIcon}
              names={{ 5: '5 min', 10: '10 min', 30: '30 min', 0: 'Off' }}
            />
          </RowsCard>
        </Section>
        <About />
      </PageScroll>
    </Page>
  );
}
