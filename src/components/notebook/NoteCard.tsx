import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';

import {formatDate} from 'domain/format/dates';
import {SECTION_LABELS} from 'domain/notebooks/notes';
import type {Note} from 'domain/notebooks/types';
import type {UtcOffsets} from 'domain/time';
import {Card, IconButton, IconContainer, Row, Stack, Text} from 'src/components/common';
import type {Notebook} from 'src/sync/notebooks/overlayNotebook';
import {SPACING} from 'src/theme';
import {joinWords} from 'src/utils/lineBreaks';

import {ConcealedContent} from './ConcealedContent';
import {EditStatus} from './EditStatus';
import {MarkdownText} from './MarkdownText';
import {SECTION_APPEARANCE} from './sections';

interface NoteCardProps {
  note: Note;
  notebook: Notebook;
  utcOffsets: UtcOffsets;
  /** The section's name by default. */
  title?: string;
  onEdit?: () => void;
}

export function NoteCard({note, notebook, utcOffsets, title, onEdit}: NoteCardProps): ReactElement {
  const label = SECTION_LABELS[note.section];
  const body = <MarkdownText>{note.body}</MarkdownText>;
  return (
    <Card>
      <Row>
        <IconContainer {...SECTION_APPEARANCE[note.section]} />
        <Stack gap="none" isFlexible>
          <Text weight="semibold">{title ?? label}</Text>
          <Text variant="caption" color="secondary">
            {note.authorName} · {joinWords(formatDate(utcOffsets, note.updatedAt))}
          </Text>
        </Stack>
        {onEdit && (
          <View style={styles.edit}>
            <IconButton
              icon="edit"
              label={`Edit ${label.toLowerCase()}`}
              color="secondary"
              isPlain
              onPress={onEdit}
            />
          </View>
        )}
      </Row>
      {note.section === 'access' ? <ConcealedContent>{body}</ConcealedContent> : body}
      <EditStatus notebook={notebook} noteId={note.id} />
    </Card>
  );
}

const styles = StyleSheet.create({edit: {marginVertical: -SPACING.xs, marginRight: -SPACING.md}});
