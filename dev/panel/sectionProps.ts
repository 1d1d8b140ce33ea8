import type { DevControls } from '@dev/devControls';

export interface DevEnvironment {
  isPreview: boolean;
  /** Null when the app shows samples. */
  apiUrl: string | null;
}

export interface SectionProps extends DevEnvironment {
  controls: DevControls;
  /** Runs `action`, then re-renders the panel. A returned string or a thrown error is shown in its footer. */
  runAction(action: () => string | void | Promise<string | void>): void;
}
