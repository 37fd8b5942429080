import type {ReactElement} from 'react';

import type {IconName, TextColor} from 'src/theme';

import {BottomSheet, type BottomSheetProps} from './BottomSheet';
import {Button} from './Button';
import {Icon} from './Icon';
import {Notice} from './Notice';
import {Row, Stack} from './Stack';
import {Text} from './Text';

interface ConfirmSheetProps {
  isVisible: boolean;
  title: string;
  message?: string;
  /** What the action removes, and what it leaves, a line each. */
  removedItems?: readonly string[];
  keptItems?: readonly string[];
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
  isBusy?: boolean;
  disabledReason?: string | null;
  errorMessage?: string | null;
  onConfirm: () => void;
  onClose: () => void;
}

export function ConfirmSheet(props: ConfirmSheetProps): ReactElement {
  return <BottomSheet {...buildConfirmSheetProps(props)} />;
}

/** For a BottomSheet whose second step is a confirmation. */
export function buildConfirmSheetProps({
  isVisible,
  title,
  message,
  removedItems = [],
  keptItems = [],
  confirmLabel,
  cancelLabel = 'Cancel',
  isDestructive = true,
  isBusy,
  disabledReason,
  errorMessage,
  onConfirm,
  onClose,
}: ConfirmSheetProps): BottomSheetProps {
  return {
    isVisible,
    title,
    onClose,
    footer: (
      <>
        {errorMessage ? <Notice tone="fault" message={errorMessage} /> : null}
        <Button
          label={confirmLabel}
          variant={isDestructive ? 'danger' : 'primary'}
          isBusy={isBusy}
          disabledReason={disabledReason}
          onPress={onConfirm}
        />
        <Button label={cancelLabel} variant="secondary" onPress={onClose} />
      </>
    ),
    children: (
      <>
        {message ? <Text color="secondary">{message}</Text> : null}
        <ConsequenceList label="What goes" items={removedItems} icon="remove-circle-outline" color="fault" />
        <ConsequenceList label="What stays" items={keptItems} icon="check-circle-outline" color="ok" />
      </>
    ),
  };
}

interface ConsequenceListProps {
  label: string;
  items: readonly string[];
  icon: IconName;
  color: TextColor;
}

function ConsequenceList({label, items, icon, color}: ConsequenceListProps): ReactElement | null {
  return items.length === 0 ? null : (
    <Stack gap="sm">
      <Text variant="overline" color="secondary">
        {label}
      </Text>
      {items.map(item => (
        <Row key={item} gap="sm" align="flex-start">
          <Icon name={icon} size={20} color={color} />
          <Stack isFlexible>
            <Text>{item}</Text>
          </Stack>
        </Row>
      ))}
    </Stack>
  );
}
