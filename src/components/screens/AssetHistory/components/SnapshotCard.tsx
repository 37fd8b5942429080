import {useState, type ReactElement} from 'react';
import {View} from 'react-native';

import {isAssetField, SECTION_LABELS} from 'domain/notebooks/notes';
import {FIXED_SECTIONS, type NotebookChange, type NoteSection, type Snapshot} from 'domain/notebooks/types';
import type {UtcOffsets} from 'domain/time';
import {BottomSheet, Card, IconButton, IconContainer, Notice, Row, Stack, Text} from 'src/components/common';
import {ConcealedContent} from 'src/components/notebook/ConcealedContent';
import {MarkdownText} from 'src/components/notebook/MarkdownText';
import {SECTION_APPEARANCE} from 'src/components/notebook/sections';
import {createThemedStyles, RADII, SPACING} from 'src/theme';

import {describeAuthorship, describeChanges} from '../viewModel';

interface ValueBoxProps {
  label?: string;
  section: NoteSection;
  value: string;
  isNew?: boolean;
  isFlexible?: boolean;
}

function ValueBox({label, section, value, isNew = false, isFlexible}: ValueBoxProps): ReactElement {
  const styles = useStyles();
  return (
    <Stack gap="none" isFlexible={isFlexible} style={[styles.box, isNew && styles.newBox]}>
      {label !== undefined && (
        <Text variant="caption" color={isNew ? 'accent' : 'secondary'}>
          {label}
        </Text>
      )}
      {value === '' ? (
        <Text color="secondary">Not recorded</Text>
      ) : isAssetField(section) ? (
        <Text weight="semibold" selectable>
          {value}
        </Text>
      ) : (
        <MarkdownText>{value}</MarkdownText>
      )}
    </Stack>
  );
}

function ChangeView({section, before, after}: NotebookChange): ReactElement {
  if (isAssetField(section)) {
    return (
      <Row gap="sm" align="stretch">
        <ValueBox label="Before" section={section} value={before} isFlexible />
        <ValueBox label="After" section={section} value={after} isFlexible isNew />
      </Row>
    );
  }
  const values = (
    <Stack gap="sm">
      {before !== '' && <ValueBox label="Before" section={section} value={before} />}
      {after !== '' && (
        <ValueBox label={before === '' ? undefined : 'After'} section={section} value={after} isNew />
      )}
    </Stack>
  );
  return section === 'access' ? <ConcealedContent>{values}</ConcealedContent> : values;
}

export function SnapshotCard({
  snapshot,
  utcOffsets,
}: {
  snapshot: Snapshot;
  utcOffsets: UtcOffsets;
}): ReactElement {
  const styles = useStyles();
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const {changes, fields, isConcurrent} = snapshot;
  return (
    <Card>
      <Row>
        <IconContainer {...SECTION_APPEARANCE[changes[0].section]} />
        <Stack gap="none" isFlexible>
          <Text weight="semibold">{describeChanges(changes)}</Text>
          <Text variant="caption" color="secondary">
            {describeAuthorship(snapshot, utcOffsets)}
          </Text>
        </Stack>
        <View style={styles.action}>
          <IconButton
            icon="history"
            label="Show the notebook before this edit"
            color="secondary"
            isPlain
            onPress={() => setIsSheetVisible(true)}
          />
        </View>
      </Row>
      {changes.map(change => (
        <Stack key={change.section} gap="xs">
          {changes.length > 1 && (
            <Text variant="caption" weight="medium">
              {SECTION_LABELS[change.section]}
            </Text>
          )}
          <ChangeView {...change} />
        </Stack>
      ))}
      {isConcurrent && (
        <Notice
          tone="warning"
          message="Made without seeing the edit before it. Check which value is right."
        />
      )}
      <BottomSheet
        isVisible={isSheetVisible}
        title="Before this edit"
        onClose={() => setIsSheetVisible(false)}>
        {FIXED_SECTIONS.map(section => {
          const box = (
            <ValueBox
              key={section}
              label={SECTION_LABELS[section]}
              section={section}
              value={fields[section]}
            />
          );
          return section === 'access' && fields.access ? (
            <ConcealedContent key={section}>{box}</ConcealedContent>
          ) : (
            box
          );
        })}
      </BottomSheet>
    </Card>
  );
}

const useStyles = createThemedStyles(({colors, tones}) => ({
  box: {
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.sm,
    borderRadius: RADII.small,
    backgroundColor: colors.muted,
  },
  newBox: {backgroundColor: tones.accent.tint},
  action: {marginVertical: -SPACING.xs, marginRight: -SPACING.md},
}));
