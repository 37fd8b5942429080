import {useState, type ReactElement} from 'react';

import {
  BottomSheet,
  Button,
  FieldFrame,
  OptionRow,
  PickerInput,
  SearchInput,
  Stack,
  Text,
} from 'src/components/common';

import type {AssetChoice} from '../viewModel';

const MAX_UNSEARCHED_COUNT = 12;
const MAX_RENDERED_COUNT = 60;

interface AssetsFieldProps {
  choices: AssetChoice[];
  value: string[];
  errorMessage?: string;
  onChange(assetIds: string[]): void;
}

export function AssetsField({choices, value, errorMessage, onChange}: AssetsFieldProps): ReactElement {
  const [isOpen, setIsOpen] = useState(false);
  const [searchText, setSearchText] = useState('');
  const chosenNames = choices.filter(({id}) => value.includes(id)).map(({name}) => name);
  const matches = choices.filter(({name}) => name.toLowerCase().includes(searchText.trim().toLowerCase()));
  return (
    <FieldFrame
      label="Assets worked on"
      hint={chosenNames.length > 1 ? chosenNames.join(' · ') : 'The visit appears in the History of each.'}
      errorMessage={errorMessage}>
      <PickerInput
        label="Assets worked on"
        text={chosenNames.length > 1 ? `${chosenNames.length} assets` : (chosenNames[0] ?? null)}
        hasError={errorMessage !== undefined}
        onPress={() => setIsOpen(true)}
      />
      <BottomSheet
        isVisible={isOpen}
        title="Assets worked on"
        onClose={() => setIsOpen(false)}
        header={
          choices.length > MAX_UNSEARCHED_COUNT && (
            <SearchInput label="Search" value={searchText} onChangeText={setSearchText} />
          )
        }
        footer={<Button label="Done" onPress={() => setIsOpen(false)} />}>
        <Stack gap="none">
          {matches.slice(0, MAX_RENDERED_COUNT).map(({id, name, icon, tone}) => (
            <OptionRow
              key={id}
              role="checkbox"
              option={{label: name, icon, tone}}
              isSelected={value.includes(id)}
              onPress={() =>
                onChange(value.includes(id) ? value.filter(other => other !== id) : [...value, id])
              }
            />
          ))}
        </Stack>
        {(matches.length === 0 || matches.length > MAX_RENDERED_COUNT) && (
          <Text variant="bodySmall" color="secondary" align="center">
            {matches.length === 0 ? 'No asset matches.' : 'Search to find the rest.'}
          </Text>
        )}
      </BottomSheet>
    </FieldFrame>
  );
}
