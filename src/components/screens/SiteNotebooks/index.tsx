import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';

import type {Asset} from 'domain/assets/types';
import {
  Card,
  DataBoundary,
  EmptyState,
  ListRow,
  Screen,
  ScreenList,
  SectionLabel,
  Stack,
} from 'src/components/common';
import {listAssetOptions} from 'src/components/monitoring/assetOptions';
import {NoteCard} from 'src/components/notebook/NoteCard';
import {useNotebookBuilder} from 'src/hooks/useNotebook';
import {useSiteNotebooks, type SiteNotebooks} from 'src/hooks/useSiteNotebooks';
import type {RootScreenProps} from 'src/routes/types';

import {summariseNotebook} from './viewModel';

function NotebookList({site, assets, notes}: SiteNotebooks): ReactElement {
  const navigation = useNavigation();
  const buildNotebook = useNotebookBuilder();
  const assetsById = new Map(assets.map(asset => [asset.id, asset]));
  const rows = listAssetOptions(assets).map(option => ({
    ...option,
    notebook: buildNotebook(site, assetsById.get(option.value) as Asset, notes),
  }));
  const accessCards = rows.flatMap(({label, notebook}) =>
    notebook.notes
      .filter(({section}) => section === 'access')
      .map(note => (
        <NoteCard key={note.id} title={label} note={note} notebook={notebook} utcOffsets={site.utcOffsets} />
      )),
  );

  if (rows.length === 0) {
    return (
      <EmptyState
        icon="menu-book"
        title="No notebooks yet"
        message="Each asset of this site gets a notebook."
      />
    );
  }
  return (
    <ScreenList
      data={rows}
      keyExtractor={({value}) => value}
      ListHeaderComponent={
        <Stack>
          {accessCards.length > 0 && <SectionLabel>Access</SectionLabel>}
          {accessCards}
          <SectionLabel>Assets</SectionLabel>
        </Stack>
      }
      renderItem={({item: {value: assetId, label, icon, tone, notebook}}) => (
        <Card padding="rows">
          <ListRow
            icon={icon}
            tone={tone}
            title={label}
            subtitle={summariseNotebook(notebook)}
            onPress={() => navigation.navigate('AssetDetail', {siteId: site.id, assetId, screen: 'Notebook'})}
          />
        </Card>
      )}
    />
  );
}

/** Access notes come first, since they are what someone at the gate needs. */
export function SiteNotebooksScreen({route}: RootScreenProps<'SiteNotebooks'>): ReactElement {
  const source = useSiteNotebooks(route.params.siteId);
  return (
    <Screen title="Notebooks" subtitle={source.data?.site.name} isScrollable={false}>
      <DataBoundary source={source} missing={{message: 'This site has been deleted.'}}>
        {notebooks => <NotebookList {...notebooks} />}
      </DataBoundary>
    </Screen>
  );
}
