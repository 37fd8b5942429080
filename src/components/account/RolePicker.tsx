import type {ReactElement} from 'react';
import {View} from 'react-native';

import type {Role} from 'domain/members/types';
import {OptionRow} from 'src/components/common';

import {ROLE_OPTIONS} from './roleOptions';

export function RolePicker({value, onChange}: {value: Role; onChange: (role: Role) => void}): ReactElement {
  return (
    <View role="radiogroup" aria-label="Role">
      {ROLE_OPTIONS.map(option => (
        <OptionRow
          key={option.value}
          option={option}
          isSelected={option.value === value}
          onPress={() => onChange(option.value)}
        />
      ))}
    </View>
  );
}
