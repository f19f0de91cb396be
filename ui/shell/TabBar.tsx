// The floating capsule of tabs. It stays over an airport's screens too, so that any tab is one tap away.
import { router, usePathname } from 'expo-router';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { radius, size, space, themedStyles } from '../../theme';
import { selectionTick } from '../haptics';
import { Icon } from '../Icon';
import { Text } from '../Text';
import { Touchable } from '../Touchable';
import { useTabBarEdges } from '../usePageMargins';
import { FloatingSurface } from './FloatingSurface';
import { returnToTab, TABS } from './tabs';
import { useCurrentTab } from './useCurrentTab';

/** A form, with its own bar for saving. */
const EDITOR_PATH = '/settings/categories';

export function TabBar(): ReactElement | null {
  const styles = useStyles();
  const current = useCurrentTab();
  const { lower } = useTabBarEdges();
  const pathname = usePathname();
  if (pathname === EDITOR_PATH) return null;
  return (
    <View style={[styles.dock, { bottom: lower }]}>
      <FloatingSurface role="tablist" aria-label="Sections" style={styles.capsule}>
        {TABS.map(({ path, label, icon }) => {
          const selected = path === current;
          const tone = selected ? 'accent' : 'muted';
          return (
            <Touchable
              key={path}
              role="tab"
              aria-selected={selected}
              onPress={() => {
                selectionTick();
                if (pathname !== current) returnToTab(path);
                else if (!selected) router.navigate(path);
              }}
              style={[styles.tab, selected && styles.selected]}
            >
              <Icon glyph={icon} tone={tone} size={22} weight={selected ? 'fill' : 'regular'} />
              <Text variant="tab" tone={tone} numberOfLines={1} allowFontScaling={false}>
                {label}
              </Text>
            </Touchable>
          );
        })}
      </FloatingSurface>
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  dock: {
    position: 'absolute',
    left: space.md,
    right: space.md,
    alignItems: 'center',
    pointerEvents: 'box-none',
  },
  capsule: {
    width: '100%',
    maxWidth: 460,
    height: size.tabBar,
    flexDirection: 'row',
    padding: 5,
    borderRadius: radius.pill,
  },
  tab: {
    flexGrow: 1,
    minWidth: '18%',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 1,
    paddingHorizontal: space.xs,
    borderRadius: radius.pill,
  },
  selected: { backgroundColor: colors.accentTint },
}));
