import {useState, type ReactElement, type ReactNode} from 'react';
import {View} from 'react-native';

import {BottomSheet} from './BottomSheet';
import {Icon} from './Icon';
import {SearchInput} from './Input';
import {ListRow} from './ListRow';
import type {Option} from './option';
import {PressableScale} from './PressableScale';
import {Text} from './Text';

/** A longer list gets a search field. */
const MAX_UNSEARCHED_OPTION_COUNT = 12;
const MAX_RENDERED_OPTION_COUNT = 60;

interface OptionSheetProps<Value> {
  isVisible: boolean;
  title: string;
  options: readonly Option<Value>[];
  /** The current choice. Without one, the sheet is a menu of actions. */
  value?: Value;
  /** Shown while there are no options, as when they are loading. */
  placeholder?: ReactNode;
  onSelect: (value: Value) => void;
  onClose: () => void;
}

export function OptionSheet<Value>({
  isVisible,
  title,
  options,
  value,
  placeholder,
  onSelect,
  onClose,
}: OptionSheetProps<Value>): ReactElement {
  const [searchText, setSearchText] = useState('');
  const query = searchText.trim().toLowerCase();
  const matches = options.filter(({label, description = ''}) =>
    `${label} ${description}`.toLowerCase().includes(query),
  );
  const closeSheet = (): void => {
    setSearchText('');
    onClose();
  };

  if (options.length === 0 && placeholder) {
    return (
      <BottomSheet isVisible={isVisible} title={title} onClose={closeSheet}>
        {placeholder}
      </BottomSheet>
    );
  }
  return (
    <BottomSheet
      isVisible={isVisible}
      title={title}
      onClose={closeSheet}
      header={
        options.length > MAX_UNSEARCHED_OPTION_COUNT && (
          <SearchInput label="Search" value={searchText} onChangeText={setSearchText} />
        )
      }>
      <View>
        {matches.slice(0, MAX_RENDERED_OPTION_COUNT).map(option => (
          <OptionRow
            key={String(option.value)}
            option={option}
            isSelected={value === undefined ? undefined : option.value === value}
            onPress={() => {
              closeSheet();
              onSelect(option.value);
            }}
          />
        ))}
      </View>
      {(matches.length === 0 || matches.length > MAX_RENDERED_OPTION_COUNT) && (
        <Text variant="bodySmall" color="secondary" align="center">
          {matches.length === 0 ? 'Nothing matches.' : 'Search to find the rest.'}
        </Text>
      )}
    </BottomSheet>
  );
}

interface OptionRowProps {
  option: Omit<Option<unknown>, 'value'>;
  /** Undefined for an action, which has no selected state. */
  isSelected?: boolean;
  /** `checkbox` where several rows can be selected together. */
  role?: 'radio' | 'checkbox';
  onPress: () => void;
}

const SELECTION_ICONS = {
  radio: {selected: 'check-circle', unselected: 'radio-button-unchecked'},
  checkbox: {selected: 'check-box', unselected: 'check-box-outline-blank'},
} as const;

export function OptionRow({option, isSelected, role = 'radio', onPress}: OptionRowProps): ReactElement {
  const isAction = isSelected === undefined;
  return (
    <PressableScale
      role={isAction ? 'button' : role}
      aria-label={option.label}
      accessibilityHint={option.description}
      aria-checked={isSelected}
      onPress={() => onPress()}>
      <ListRow
        title={option.label}
        titleColor={isAction && option.tone === 'fault' ? 'fault' : undefined}
        subtitle={option.description}
        icon={option.icon}
        tone={option.tone}
        trailing={
          !isAction && (
            <Icon
              name={SELECTION_ICONS[role][isSelected ? 'selected' : 'unselected']}
              color={isSelected ? 'accent' : 'tertiary'}
            />
          )
        }
      />
    </PressableScale>
  );
}
