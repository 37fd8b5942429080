import type {ReactElement} from 'react';
import {StyleSheet} from 'react-native';

import {getNoteId, SECTION_LABELS} from 'domain/notebooks/notes';
import type {FixedSection} from 'domain/notebooks/types';
import {Icon, IconContainer, PressableScale, Row, Stack, Text} from 'src/components/common';
import {EditStatus} from 'src/components/notebook/EditStatus';
import {SECTION_APPEARANCE} from 'src/components/notebook/sections';
import type {Notebook} from 'src/sync/notebooks/overlayNotebook';
import {SPACING} from 'src/theme';

interface FieldRowProps {
  assetId: string;
  section: FixedSection;
  notebook: Notebook;
  onEdit?: () => void;
}

/** A fixed field of one line, or one that is still empty. */
export function FieldRow({assetId, section, notebook, onEdit}: FieldRowProps): ReactElement {
  const label = SECTION_LABELS[section];
  const value = notebook.fields[section];
  const content = (
    <Row>
      <IconContainer {...SECTION_APPEARANCE[section]} />
      <Stack gap="none" isFlexible>
        <Text variant="caption" color="secondary">
          {label}
        </Text>
        <Text
          variant={value ? 'bodyLarge' : 'body'}
          weight={value ? 'semibold' : 'regular'}
          color={value ? 'primary' : 'tertiary'}>
          {value || 'Not recorded'}
        </Text>
      </Stack>
      {onEdit && <Icon name={value ? 'edit' : 'add'} color={value ? 'secondary' : 'accent'} />}
    </Row>
  );
  return (
    <Stack gap="sm" style={styles.row}>
      {onEdit ? (
        <PressableScale
          aria-label={`${value ? 'Edit' : 'Add'} ${label.toLowerCase()}`}
          aria-valuetext={value}
          hitSlop={SPACING.sm}
          onPress={() => onEdit()}>
          {content}
        </PressableScale>
      ) : (
        content
      )}
      <EditStatus notebook={notebook} noteId={getNoteId({assetId, section, noteId: null})} />
    </Stack>
  );
}

const styles = StyleSheet.create({row: {paddingVertical: 10}});
