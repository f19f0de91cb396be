// The Dashboard: the user's favourite airports and their weather.
import { router } from 'expo-router';
import { MagnifyingGlassIcon } from 'phosphor-react-native/src/icons/MagnifyingGlass';
import { MapTrifoldIcon } from 'phosphor-react-native/src/icons/MapTrifold';
import { StarIcon } from 'phosphor-react-native/src/icons/Star';
import type { ReactElement } from 'react';
import { useFavourites } from '../../state/user/useFavourites';
import { useFeed } from '../../state/weather/useFeed';
import { useMetars } from '../../state/weather/useLatest';
import { Button } from '../Button';
import { Page, PageScroll } from '../Page';
import { ReadFailedCard, StateCard } from '../StateCard';
import { useManualRefresh } from '../weather/useManualRefresh';
import { FavouriteList } from './FavouriteList';

const NONE = [] as const;

function NoFavourites(): ReactElement {
  return (
    <StateCard
      icon={StarIcon}
      title="No favourites yet"
      message="Star the airports that you fly from and to. Their weather waits for you here, offline too."
    >
      <Button
        kind="primary"
        label="Search"
        icon={MagnifyingGlassIcon}
        onPress={() => router.navigate('/search')}
      />
      <Button label="Map" icon={MapTrifoldIcon} onPress={() => router.navigate('/map')} />
    </StateCard>
  );
}

export function DashboardScreen(): ReactElement {
  const { data: favourites = NONE, isSuccess, isError, refetch } = useFavourites();
  const metars = useMetars(favourites);
  // Not shown here, but fetched so that every favourite has its forecast offline.
  useFeed('taf', favourites);
  const refresh = useManualRefresh(metars.feed);
  return (
    <Page title="Dashboard" actions={favourites.length > 0 && refresh.button}>
      {favourites.length > 0 ? (
        <FavouriteList favourites={favourites} metars={metars} refreshControl={refresh.control} />
      ) : (
        <PageScroll>
          {isSuccess && <NoFavourites />}
          {isError && <ReadFailedCard what="your favourites" onRetry={refetch} />}
        </PageScroll>
      )}
    </Page>
  );
}
