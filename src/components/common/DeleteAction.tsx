import {useMutation} from '@tanstack/react-query';
import {useState, type ComponentProps, type ReactElement} from 'react';

import {useOfflineReason} from 'src/hooks/useOfflineReason';
import {toAppError} from 'src/networking/errors';

import {Button} from './Button';
import {ConfirmSheet} from './ConfirmSheet';
import {IconButton} from './IconButton';

interface DeleteActionProps extends Pick<
  ComponentProps<typeof ConfirmSheet>,
  'title' | 'message' | 'removedItems' | 'keptItems' | 'confirmLabel'
> {
  label: string;
  /** Shows only an icon, for the end of a row. */
  isCompact?: boolean;
  /** Gives the icon the round background of a header's buttons. */
  isInHeader?: boolean;
  /** A rejection is shown in the sheet. */
  onDelete: () => Promise<unknown>;
}

/** A destructive button, and the sheet that confirms it. */
export function DeleteAction({
  label,
  isCompact = false,
  isInHeader = false,
  onDelete,
  ...sheet
}: DeleteActionProps): ReactElement {
  const [isVisible, setIsVisible] = useState(false);
  const {mutate, reset, isPending, error} = useMutation({
    networkMode: 'always',
    mutationFn: onDelete,
    onSuccess: () => setIsVisible(false),
  });
  const openSheet = (): void => {
    reset();
    setIsVisible(true);
  };
  return (
    <>
      {isCompact ? (
        <IconButton
          icon="delete-outline"
          label={label}
          color="secondary"
          isPlain={!isInHeader}
          onPress={openSheet}
        />
      ) : (
        <Button icon="delete-outline" label={label} variant="dangerText" onPress={openSheet} />
      )}
      <ConfirmSheet
        {...sheet}
        isVisible={isVisible}
        isBusy={isPending}
        disabledReason={useOfflineReason()}
        errorMessage={error && toAppError(error).message}
        onConfirm={() => mutate()}
        onClose={() => setIsVisible(false)}
      />
    </>
  );
}
