import {yupResolver} from '@hookform/resolvers/yup';
import {useState, type ReactElement} from 'react';
import {useForm} from 'react-hook-form';
import {object} from 'yup';

import {displayNameSchema} from 'domain/members/displayName';
import {Avatar} from 'src/components/account/Avatar';
import {BottomSheet, Button, Card, Icon, Notice, Row, Stack, Text, TextField} from 'src/components/common';
import {useAuthAction} from 'src/hooks/useAuthAction';
import {useOfflineReason} from 'src/hooks/useOfflineReason';
import {useOrganisation} from 'src/hooks/useOrganisation';
import {useSession} from 'src/hooks/useSession';
import {updateOwnMemberships} from 'src/networking/members';

const nameFormSchema = object({displayName: displayNameSchema});

function NameSheet({currentName, onClose}: {currentName: string; onClose: () => void}): ReactElement {
  const memberships = useSession(state => state.memberships) ?? [];
  const offlineReason = useOfflineReason();
  const {control, handleSubmit} = useForm({
    resolver: yupResolver(nameFormSchema),
    defaultValues: {displayName: currentName},
  });
  const {mutate, isPending, error} = useAuthAction((backend, change: {displayName: string}) =>
    updateOwnMemberships(backend, memberships, change),
  );
  const submit = handleSubmit(values => mutate(values, {onSuccess: onClose}));
  return (
    <BottomSheet
      isVisible
      title="Your name"
      onClose={onClose}
      footer={
        <>
          {error && <Notice tone="fault" message={error.message} />}
          <Button label="Save" isBusy={isPending} disabledReason={offlineReason} onPress={submit} />
        </>
      }>
      <TextField
        control={control}
        name="displayName"
        label="Name"
        hint="Your colleagues see it on visits, notes and alerts."
        autoComplete="name"
        autoCapitalize="words"
        autoFocus
        returnKeyType="done"
        onSubmitEditing={() => submit()}
      />
    </BottomSheet>
  );
}

export function ProfileCard(): ReactElement {
  const {member} = useOrganisation();
  const [isEditing, setIsEditing] = useState(false);
  return (
    <>
      <Card
        accessibilityLabel={`${member.displayName}, ${member.email}. Change name`}
        onPress={() => setIsEditing(true)}>
        <Row gap="lg">
          <Avatar member={member} size="large" />
          <Stack gap="none" isFlexible>
            <Text variant="subheading" numberOfLines={2}>
              {member.displayName}
            </Text>
            <Text variant="bodySmall" color="secondary" numberOfLines={1}>
              {member.email}
            </Text>
          </Stack>
          <Icon name="edit" size={20} color="secondary" />
        </Row>
      </Card>
      {isEditing && <NameSheet currentName={member.displayName} onClose={() => setIsEditing(false)} />}
    </>
  );
}
