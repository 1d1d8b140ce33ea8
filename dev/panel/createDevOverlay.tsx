import { type ComponentType, type ReactNode, useLayoutEffect, useState } from 'react';

import { useServices } from '@/contexts/services';
import { createDevControls, type DevFakes } from '@dev/devControls';
import type { LaunchOptions } from '@dev/launchOptions';

import { DevPanel } from './DevPanel';
import type { DevEnvironment } from './sectionProps';

/** The overlay is the first dev code with access to the services, so it applies the options that need them. */
export function createDevOverlay(
  fakes: DevFakes,
  options: LaunchOptions,
  environment: DevEnvironment,
): ComponentType {
  return function DevOverlay(): ReactNode {
    const context = useServices();
    const [controls] = useState(() => createDevControls(fakes, context));

    // A layout effect runs before the first screen's queries start.
    useLayoutEffect(() => {
      globalThis.clearwayDev = controls;
      if (options.database) controls.setDatabaseFault(options.database);
      if (options.routes) void controls.addSampleRoutes();
    }, [controls]);

    return options.panel === 'hidden' ? null : <DevPanel controls={controls} {...environment} />;
  };
}
