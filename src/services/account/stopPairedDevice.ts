import type { UserServices } from '../UserServices';

/** Resolves to false if a paired device did not confirm `stop`. */
export async function stopPairedDevice({ device }: UserServices): Promise<boolean> {
  return device.store.getState().paired === null || (await device.therapy.stopTherapy());
}
