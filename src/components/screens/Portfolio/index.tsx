import {useNavigation} from '@react-navigation/native';
import {useState, type ReactElement} from 'react';

import {OrganisationName} from 'src/components/account/OrganisationName';
import {
  DataBoundary,
  EmptyState,
  IconButton,
  Screen,
  SearchInput,
  Skeleton,
  SkeletonList,
} from 'src/components/common';
import {useDataTime} from 'src/hooks/useDataTime';
import {useIsManager} from 'src/hooks/useIsManager';
import {useSites} from 'src/hooks/useSites';

import {SiteList} from './components/SiteList';

const SKELETON = (
  <>
    <Skeleton height={284} radius="large" />
    <Skeleton height={38} width="70%" radius="full" />
    <SkeletonList rowCount={3} />
  </>
);

export function PortfolioScreen(): ReactElement {
  const navigation = useNavigation();
  const isManager = useIsManager();
  const sites = useSites();
  const time = useDataTime(sites);
  const [searchText, setSearchText] = useState<string | null>(null);
  const addSite = (): void => navigation.navigate('SiteEdit', {});

  const emptyState = isManager ? (
    <EmptyState
      icon="add-location-alt"
      title="Your portfolio starts here"
      message="A site is a place with assets: a roof, a wind farm or a depot."
      action={{label: 'Add your first site', icon: 'add', onPress: addSite}}
    />
  ) : (
    <EmptyState
      icon="place"
      title="No sites yet"
      message="Sites appear here as soon as a manager adds them."
    />
  );
  const actions =
    searchText === null ? (
      <>
        {(sites.data?.length ?? 0) > 1 && (
          <IconButton icon="search" label="Search" onPress={() => setSearchText('')} />
        )}
        {isManager && <IconButton icon="add" label="Add site" onPress={addSite} />}
      </>
    ) : (
      <IconButton icon="close" label="Close search" onPress={() => setSearchText(null)} />
    );

  return (
    <Screen isRoot isScrollable={false} title="Portfolio" subtitle={<OrganisationName />} actions={actions}>
      {searchText !== null && (
        <SearchInput label="Search sites" autoFocus value={searchText} onChangeText={setSearchText} />
      )}
      <DataBoundary source={sites} skeleton={SKELETON}>
        {data =>
          data.length === 0 ? (
            emptyState
          ) : (
            <SiteList sites={data} time={time} searchText={searchText} onRefresh={sites.refresh} />
          )
        }
      </DataBoundary>
    </Screen>
  );
}
