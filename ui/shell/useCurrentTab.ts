// The tab that the user is in, also under a screen above it. A launch that names no screen returns to the last one.
import { router, usePathname } from 'expo-router';
import { useEffect, useRef, useState } from 'react';
import { picklist } from 'valibot';
import { useFlag } from '../../state/useFlag';
import { type TabPath, TABS } from './tabs';

const TAB_PATHS = TABS.map(({ path }) => path);

export function useCurrentTab(): TabPath | null {
  const pathname = usePathname();
  const [lastTab, storeLastTab] = useFlag('lastTab', picklist(TAB_PATHS));
  const [launchPath] = useState(pathname);
  const showing = TAB_PATHS.find((path) => path === pathname) ?? null;
  const [current, setCurrent] = useState(showing);
  if (showing && showing !== current) setCurrent(showing);

  useEffect(() => {
    if (launchPath === '/' && lastTab && lastTab !== '/') router.replace(lastTab);
  }, [launchPath, lastTab]);

  // The tab that a link launched into was not the user's choice, so only changes are stored.
  const stored = useRef(current);
  useEffect(() => {
    if (current && current !== stored.current) storeLastTab(current);
    stored.current = current;
  }, [current, storeLastTab]);

  return current;
}
