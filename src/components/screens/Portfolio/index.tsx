import {useNavigation} from '@react-navigation/native';
import {useState, type ReactElement} from 'react';

import {OrganisationName} from 'src/components/account/OrganisationName';
import {
  Button,
  DataBoundary,
  EmptyState,
  IconButton,
  Row,
  Screen,
  SearchInput,
  Skeleton,
  SkeletonCard,
  SkeletonList,
} from 'src/components/common';
import {useDataTime} from 'src/hooks/useDataTime';
import {useIsManager} from 'src/hooks/useIsManager';
import {useSites} from 'src/hooks/useSites';

import {FirstSiteGuide} from './components/FirstSiteGuide';
import {SiteList} from './components/SiteList';

const SKELETON_CHIP_WIDTHS = [58, 140, 68];
const SKELETON = (
  <>
    <SkeletonCard height={284} radius="large" />
    <Row gap="sm">
      {SKELETON_CHIP_WIDTHS.map(width => (
        <Skeleton key={width} height={38} width={width} radius="full" />
      ))}
    </Row>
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
    <FirstSiteGuide />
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
    <Screen
      isRoot
      isScrollable={false}
      title="Portfolio"
      subtitle={<OrganisationName />}
      actions={actions}
      footer={
        isManager &&
        sites.data?.length === 0 && <Button label="Add your first site" icon="add" onPress={addSite} />
      }>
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
