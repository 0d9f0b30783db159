import { createSimulatedDevice } from '../../dev/standIns/createSimulatedDevice';
import { loadNodeSqlite } from '../../dev/standIns/loadNodeSqlite';
import { ManualScheduler } from './ManualScheduler';

/** An empty simulated device with a manual clock. */
export async function createTestDevice() {
  const scheduler = new ManualScheduler();
  return {
    ...createSimulatedDevice(await loadNodeSqlite(), scheduler),
    scheduler,
  };
}

export type TestDevice = Awaited<ReturnType<typeof createTestDevice>>;
