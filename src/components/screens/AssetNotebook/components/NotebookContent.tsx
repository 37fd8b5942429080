import {useNavigation} from '@react-navigation/native';
import {Fragment, type ReactElement} from 'react';

import {FREE_SECTIONS, type Note, type NoteSection} from 'domain/notebooks/types';
import {Card, Divider, IconContainer, Row, SectionLabel, Stack, Text} from 'src/components/common';
import {NoteCard} from 'src/components/notebook/NoteCard';
import {SECTION_APPEARANCE, SECTION_PROMPTS} from 'src/components/notebook/sections';
import {useAssetScope} from 'src/components/screens/AssetDetail/AssetTabScreen';
import {useHasFieldRole} from 'src/hooks/useHasFieldRole';
import {useNotebookBuilder} from 'src/hooks/useNotebook';
import {useOrganisation} from 'src/hooks/useOrganisation';

import {FieldRow} from './FieldRow';

const FREE_SECTION_WORDING = {
  quirk: {heading: 'Quirks', action: 'Add quirk'},
  general: {heading: 'Notes', action: 'Add note'},
};

export function NotebookContent({siteNotes}: {siteNotes: Note[]}): ReactElement {
  const navigation = useNavigation();
  const {site, asset} = useAssetScope();
  const {userId} = useOrganisation().member;
  const canEdit = useHasFieldRole();
  const notebook = useNotebookBuilder()(site, asset, siteNotes);
  const cardProps = {notebook, utcOffsets: site.utcOffsets};
  const rowProps = {notebook, assetId: asset.id};

  const createEditHandler = (section: NoteSection, noteId?: string): (() => void) | undefined =>
    canEdit
      ? () => navigation.navigate('NoteEdit', {siteId: site.id, assetId: asset.id, section, noteId})
      : undefined;

  return (
    <>
      <Card padding="rows">
        <FieldRow {...rowProps} section="serial" onEdit={createEditHandler('serial')} />
        <Divider />
        <FieldRow {...rowProps} section="firmware" onEdit={createEditHandler('firmware')} />
      </Card>
      {(canEdit ? (['access', 'wiring'] as const) : (['wiring'] as const)).map(section => {
        const note = notebook.notes.find(candidate => candidate.section === section);
        return note ? (
          <NoteCard key={section} {...cardProps} note={note} onEdit={createEditHandler(section)} />
        ) : (
          <Card key={section} padding="rows">
            <FieldRow {...rowProps} section={section} onEdit={createEditHandler(section)} />
          </Card>
        );
      })}
      {FREE_SECTIONS.map(section => {
        const notes = notebook.notes.filter(note => note.section === section);
        const {heading, action} = FREE_SECTION_WORDING[section];
        const addNote = createEditHandler(section);
        return (
          <Fragment key={section}>
            <SectionLabel action={addNote && {label: action, onPress: addNote}}>{heading}</SectionLabel>
            {notes.map(note => (
              <NoteCard
                key={note.id}
                {...cardProps}
                note={note}
                onEdit={note.authorId === userId ? createEditHandler(section, note.id) : undefined}
              />
            ))}
            {notes.length === 0 && (
              <Card>
                <Row>
                  <IconContainer icon={SECTION_APPEARANCE[section].icon} tone="neutral" />
                  <Stack isFlexible>
                    <Text variant="bodySmall" color="secondary">
                      {canEdit ? `${SECTION_PROMPTS[section]} goes here.` : 'None recorded.'}
                    </Text>
                  </Stack>
                </Row>
              </Card>
            )}
          </Fragment>
        );
      })}
    </>
  );
}
