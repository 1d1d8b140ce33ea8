import type { Ports } from '@/ports/ports';

import { runBackgroundRefresh } from './refresh/runBackgroundRefresh';
import { createServiceContext, type ServiceContext } from './serviceContext';

/**
 * Defines the background task, and returns the getter of the context that the task and the UI share. The getter
 * creates the context on its first call, and again after a failure.
 */
export function startServices(ports: Ports): () => Promise<ServiceContext> {
  let contextPromise: Promise<ServiceContext> | null = null;

  function getServiceContext(): Promise<ServiceContext> {
    contextPromise ??= createServiceContext(ports).catch((error: unknown) => {
      contextPromise = null;
      throw error;
    });
    return contextPromise;
  }

  ports.backgroundScheduler.defineTask(async () => runBackgroundRefresh(await getServiceContext()));
  return getServiceContext;
}
