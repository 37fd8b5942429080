import {usePreventRemove} from '@react-navigation/native';
import {useState, type ReactElement} from 'react';

import {Button, Card, CodeBlock, ConfirmSheet, ListRow, Screen} from 'src/components/common';

import type {NewKey} from '../viewModel';
import {LoggersSection} from './LoggersSection';

interface NewKeyScreenProps {
  newKey: NewKey;
  siteName: string | undefined;
  sourceIds: string[];
  onClose: () => void;
}

export function NewKeyScreen({newKey, siteName, sourceIds, onClose}: NewKeyScreenProps): ReactElement {
  const [isConfirming, setIsConfirming] = useState(false);
  // The header's button, the swipe and Android's back would all lose the key.
  usePreventRemove(true, () => setIsConfirming(true));
  return (
    <Screen title="Your new key" subtitle={siteName} footer={<Button label="Done" onPress={onClose} />}>
      <Card>
        <ListRow
          icon="vpn-key"
          tone="accent"
          title="Copy it now"
          subtitle="It’s shown only once. Anyone who has it can send readings to this site."
        />
        <CodeBlock code={newKey.key} name="key" />
      </Card>
      <LoggersSection readingsUrl={newKey.readingsUrl} keyText={newKey.key} sourceIds={sourceIds} />
      <ConfirmSheet
        isVisible={isConfirming}
        title="Have you copied the key?"
        message="It can’t be shown again. If you lose it, revoke it and create another."
        confirmLabel="Yes, leave"
        cancelLabel="Stay here"
        isDestructive={false}
        onConfirm={onClose}
        onClose={() => setIsConfirming(false)}
      />
    </Screen>
  );
}
