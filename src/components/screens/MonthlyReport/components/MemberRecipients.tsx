import type {ReactElement} from 'react';
import {useController, type Control} from 'react-hook-form';

import {Card, DataBoundary, Notice, OptionRow, SectionLabel} from 'src/components/common';
import {useMembers} from 'src/hooks/useMembers';

import type {RecipientFormValues} from '../formValues';

export function MemberRecipients({control}: {control: Control<RecipientFormValues>}): ReactElement {
  const {field, fieldState} = useController({control, name: 'memberIds'});
  const toggleMember = (userId: string): void =>
    field.onChange(
      field.value.includes(userId) ? field.value.filter(id => id !== userId) : [...field.value, userId],
    );
  return (
    <>
      <SectionLabel>E-mail it to members</SectionLabel>
      {fieldState.error?.message && <Notice tone="fault" message={fieldState.error.message} />}
      <DataBoundary source={useMembers()} isCompact>
        {members => (
          <Card padding="rows">
            {[...members]
              .sort((a, b) => a.displayName.localeCompare(b.displayName))
              .map(({userId, displayName, email}) => (
                <OptionRow
                  key={userId}
                  role="checkbox"
                  option={{label: displayName, description: email}}
                  isSelected={field.value.includes(userId)}
                  onPress={() => toggleMember(userId)}
                />
              ))}
          </Card>
        )}
      </DataBoundary>
    </>
  );
}
