// The reporting airports along the route in flying order, under the worst weather on the way.
import { PencilSimpleIcon } from 'phosphor-react-native/src/icons/PencilSimple';
import { type ReactElement, useMemo } from 'react';
import { View } from 'react-native';
import { briefRoute, describePlace } from '../../core/route/briefing';
import { CORRIDOR_KM } from '../../core/route/corridor';
import { type Route, routeName } from '../../core/route/planRoute';
import type { Scene } from '../../state/map/useScene';
import { useFormat } from '../../state/user/useSettings';
import { space, themedStyles } from '../../theme';
import { IconButton } from '../IconButton';
import { Text } from '../Text';
import { CategoryBadge } from '../weather/CategoryBadge';
import { Panel, type PanelFrame } from './Panel';
import { SiteRow } from './SiteRow';

interface RoutePanelProps extends PanelFrame {
  route: Route;
  scene: Scene;
  onEdit(): void;
}

export function RoutePanel({ route, scene, onEdit, ...frame }: RoutePanelProps): ReactElement {
  const styles = useStyles();
  const format = useFormat();
  const { weather, moment } = scene;
  const failed = scene.coverage === 'failed';
  const { listed, worst, headline, count } = useMemo(
    () => briefRoute(route, weather, failed),
    [route, weather, failed],
  );

  return (
    <Panel
      {...frame}
      testID="route-panel"
      title={routeName(route)}
      subtitle={`${format.distance(route.lengthKm).text} · ${format.distance(CORRIDOR_KM).text} each side`}
      action={<IconButton icon={PencilSimpleIcon} label="Edit the route" onPress={onEdit} />}
      items={listed}
      renderItem={({ item }) => (
        <SiteRow
          site={item.site}
          outlook={weather.outlookOf(item.site.icao)}
          note={describePlace(item, route, format)}
        />
      )}
      above={
        <View accessible aria-live="polite" testID="route-headline" style={styles.headline}>
          <View style={styles.words}>
            <Text variant="strong">{headline}</Text>
            {moment.forecastTime !== null && (
              <Text
                variant="label"
                tone="caution"
              >{`Forecast for ${format.time(moment.forecastTime, moment.now)}`}</Text>
            )}
            <Text variant="small" tone={count.caution ? 'caution' : 'muted'}>
              {count.text}
            </Text>
          </View>
          <CategoryBadge verdict={worst} />
        </View>
      }
    />
  );
}

const useStyles = themedStyles((colors) => ({
  headline: {
    flexDirection: 'row',
    alignItems: 'flex-start',
    gap: space.md,
    paddingHorizontal: space.lg,
    paddingVertical: space.sm + 2,
    backgroundColor: colors.inset,
  },
  words: { flex: 1 },
}));
