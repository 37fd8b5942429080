import type {ComponentType} from 'react';

import type {ControlClient} from 'dev/control/client';
import type {PreviewPhone} from 'dev/preview/previewPhone';

export interface SectionProps {
  phone: PreviewPhone;
  control: ControlClient;
  /** Reloads the phone's page: a cold start with the same storage. */
  restartApp(): void;
}

/** Each file in sections/ exports one as `section`, and groups.ts lists it. */
export interface PanelSection {
  title: string;
  /** The name of a Material icon, such as `wifi_off`. */
  icon: string;
  /** Spans both columns. */
  isWide?: boolean;
  Content: ComponentType<SectionProps>;
}
