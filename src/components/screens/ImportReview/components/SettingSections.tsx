import {Fragment, useState, type ReactElement} from 'react';

import type {FileDescription, ImportSettings} from 'domain/imports/types';
import {
  Button,
  Card,
  Divider,
  FieldFrame,
  ListRow,
  OptionSheet,
  PickerInput,
  Row,
  IconContainer,
  SectionLabel,
  Stack,
  Text,
} from 'src/components/common';

import {buildAddColumnRow, buildSettingGroups, type SettingRow} from '../viewModel';

interface SettingSectionsProps {
  description: FileDescription;
  choices: ImportSettings;
  onChange: (choices: ImportSettings) => void;
}

/** The open questions first, and then every setting that was detected or chosen. */
export function SettingSections({description, choices, onChange}: SettingSectionsProps): ReactElement {
  const [openRow, setOpenRow] = useState<SettingRow | null>(null);
  const groups = buildSettingGroups(description, choices);
  const questionRows = groups.flatMap(({rows}) => rows.filter(({question}) => question !== null));
  const addColumnRow = buildAddColumnRow(description, choices);

  return (
    <>
      {questionRows.length > 0 && <QuestionsCard rows={questionRows} onOpen={setOpenRow} />}
      {groups.map(({title, rows}) => {
        const answeredRows = rows.filter(({question}) => question === null);
        return (
          answeredRows.length > 0 && (
            <Fragment key={title}>
              <SectionLabel>{title}</SectionLabel>
              <Card padding="rows">
                {answeredRows.map((row, index) => (
                  <Fragment key={row.label}>
                    {index > 0 && <Divider />}
                    <ListRow
                      title={row.label}
                      trailing={row.text}
                      accessibilityLabel={`${row.label}, ${row.text}`}
                      onPress={() => setOpenRow(row)}
                    />
                  </Fragment>
                ))}
              </Card>
            </Fragment>
          )
        );
      })}
      {addColumnRow && (
        <Button
          label={addColumnRow.label}
          icon="add"
          variant="secondary"
          onPress={() => setOpenRow(addColumnRow)}
        />
      )}
      {openRow && (
        <OptionSheet
          isVisible
          title={openRow.label}
          options={openRow.options}
          value={openRow.value}
          onSelect={value => onChange(openRow.choose(value))}
          onClose={() => setOpenRow(null)}
        />
      )}
    </>
  );
}

function QuestionsCard({
  rows,
  onOpen,
}: {
  rows: SettingRow[];
  onOpen: (row: SettingRow) => void;
}): ReactElement {
  return (
    <Card>
      <Row>
        <IconContainer icon="help-outline" tone="warning" />
        <Stack gap="none" isFlexible>
          <Text role="heading" variant="bodyLarge" weight="semibold">
            {rows.length === 1 ? 'One thing to confirm' : `${rows.length} things to confirm`}
          </Text>
          <Text variant="caption" color="secondary">
            The preview follows your answer.
          </Text>
        </Stack>
      </Row>
      {rows.map((row, index) => (
        <FieldFrame key={index} label={row.label} hint={row.question ?? undefined}>
          <PickerInput
            label={row.label}
            text={row.value === null ? null : row.text}
            onPress={() => onOpen(row)}
          />
        </FieldFrame>
      ))}
    </Card>
  );
}
