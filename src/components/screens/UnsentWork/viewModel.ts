import type {CommandName} from 'domain/commands';
import {SECTION_LABELS} from 'domain/notebooks/notes';
import {MEDIA_LABELS} from 'src/components/logbook/viewModel';
import type {Operation} from 'src/sync/operations';
import {describeVisitOperation} from 'src/sync/visits/operations';
import type {IconName} from 'src/theme';

export interface OperationDescription {
  icon: IconName;
  title: string;
  /** What the user typed, so that they can copy it before they discard the item. */
  text?: string;
}

const COMMAND_TITLES: Partial<Record<CommandName, string>> = {
  reportTrackingLost: 'Report of lost tracking',
  resolveAlert: 'Resolution of an alert',
};

export function describeOperation(operation: Operation): OperationDescription {
  switch (operation.kind) {
    case 'command':
      return {icon: 'notifications', title: COMMAND_TITLES[operation.name] ?? 'Change'};
    case 'visitCheckIn':
    case 'visitProgress':
      return {icon: 'engineering', title: describeVisitOperation(operation)};
    case 'visitSummary':
      return {icon: 'task-alt', title: describeVisitOperation(operation), text: operation.summary.workDone};
    case 'logEntry':
      return {icon: 'edit-note', title: `Logbook entry at ${operation.siteName}`, text: operation.entry.text};
    case 'mediaUpload':
      return {
        icon: operation.media.kind === 'photo' ? 'image' : 'videocam',
        title: `${MEDIA_LABELS[operation.media.kind]} at ${operation.siteName}`,
      };
    case 'mediaRemoval':
      return {icon: 'hide-image', title: `Removal of a ${operation.media.kind} at ${operation.siteName}`};
    case 'notebookEdit': {
      const {section, body} = operation.edit;
      const title = `${SECTION_LABELS[section]} of ${operation.assetName}`;
      return {icon: 'menu-book', title, text: section === 'access' ? undefined : body};
    }
  }
}
