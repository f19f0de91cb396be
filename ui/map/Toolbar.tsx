// The map's four tools. One that is in use is filled with the accent.
import { ClockIcon } from 'phosphor-react-native/src/icons/Clock';
import { FunnelIcon } from 'phosphor-react-native/src/icons/Funnel';
import { ListBulletsIcon } from 'phosphor-react-native/src/icons/ListBullets';
import { PathIcon } from 'phosphor-react-native/src/icons/Path';
import type { ReactElement } from 'react';
import type { Controls } from '../../core/map/controls';
import { isActive } from '../../core/map/filter';
import { radius, size, themedStyles } from '../../theme';
import { selectionTick } from '../haptics';
import { type Glyph, Icon } from '../Icon';
import { Text } from '../Text';
import { Touchable, type TouchableProps } from '../Touchable';
import { Tile } from './Tile';
import type { ChangeControls } from './useMapControls';

interface ToolProps extends TouchableProps {
  label: string;
  icon: Glyph;
  on: boolean;
}

function Tool({ label, icon, on, ...rest }: ToolProps): ReactElement {
  const styles = useStyles();
  const tone = on ? 'onAccent' : 'heading';
  return (
    <Touchable {...rest} style={[styles.tool, on && styles.on]}>
      <Icon glyph={icon} tone={tone} weight={on ? 'fill' : 'regular'} />
      <Text variant="tab" tone={tone} numberOfLines={1} allowFontScaling={false}>
        {label}
      </Text>
    </Touchable>
  );
}

export function Toolbar({ controls, change }: { controls: Controls; change: ChangeControls }): ReactElement {
  const { filter, route, selected, step } = controls;
  const showing = selected ? null : controls.panel;
  const press = (next: Partial<Controls>) => () => {
    selectionTick();
    change(next);
  };
  const toggle = (panel: Controls['panel']): Partial<Controls> => ({
    selected: null,
    panel: showing === panel ? null : panel,
  });
  return (
    <Tile role="toolbar" aria-label="Map tools" style={useStyles().bar}>
      <Tool
        label="List"
        icon={ListBulletsIcon}
        on={showing === 'list'}
        aria-expanded={showing === 'list'}
        testID="map-list"
        onPress={press(toggle('list'))}
      />
      <Tool
        label="Route"
        icon={PathIcon}
        on={route !== null}
        aria-expanded={showing === 'route'}
        testID="map-route"
        onPress={press(route ? toggle('route') : { sheet: 'route' })}
      />
      <Tool
        label="Forecast"
        icon={ClockIcon}
        on={step !== null}
        aria-expanded={step !== null}
        testID="map-forecast"
        onPress={press({ step: step === null ? 0 : null })}
      />
      <Tool
        label="Filter"
        icon={FunnelIcon}
        on={isActive(filter)}
        aria-label={isActive(filter) ? 'Filter, on' : 'Filter'}
        testID="map-filter"
        onPress={press({ sheet: 'filter' })}
      />
    </Tile>
  );
}

const PADDING = 2;

const useStyles = themedStyles((colors) => ({
  bar: { flex: 1, maxWidth: 232, flexDirection: 'row', gap: PADDING, padding: PADDING },
  tool: {
    flexGrow: 1,
    flexShrink: 1,
    minWidth: size.target,
    minHeight: size.target + PADDING,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 1,
    paddingHorizontal: PADDING,
    borderRadius: radius.notice - PADDING,
  },
  on: { backgroundColor: colors.accent },
}));
