import {useMemo, type ReactElement} from 'react';

import {SECTION_LABELS} from 'domain/notebooks/notes';
import {FormLoader} from 'src/components/common';
import {useSiteNotebooks} from 'src/hooks/useSiteNotebooks';
import type {RootScreenProps} from 'src/routes/types';

import {NoteForm} from './components/NoteForm';

export function NoteEditScreen({route}: RootScreenProps<'NoteEdit'>): ReactElement {
  const {siteId, assetId, section, noteId} = route.params;
  const source = useSiteNotebooks(siteId);
  const data = useMemo(() => {
    const asset = source.data?.assets.find(({id}) => id === assetId);
    return source.data && (asset ? {...source.data, asset} : null);
  }, [source.data, assetId]);
  return (
    <FormLoader title={SECTION_LABELS[section]} source={{...source, data}}>
      {({site, asset, notes}) => (
        <NoteForm site={site} asset={asset} siteNotes={notes} section={section} noteId={noteId} />
      )}
    </FormLoader>
  );
}
