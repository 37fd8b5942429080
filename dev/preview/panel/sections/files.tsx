import type {ReactElement} from 'react';

import {SAMPLE_FILES} from 'dev/sampleFiles';

import {ActionRow} from '../controls';
import type {PanelSection, SectionProps} from '../section';

/** Without a choice here, the phone's picker opens the browser's file dialog. */
function FileControls({phone}: SectionProps): ReactElement {
  const actions = Object.entries(SAMPLE_FILES).map(([name, text]) => ({
    label: `Pick ${name} next`,
    run: () => phone.device.documentPicker.setNextFile(name, text),
  }));
  return <ActionRow actions={actions} />;
}

export const section: PanelSection = {
  title: 'Files to import',
  icon: 'upload_file',
  Content: FileControls,
};
