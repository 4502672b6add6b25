import { toast } from '@/components';

/** Waits for a save to the device, and tells the user if it failed. */
export async function attempt<Result>(saving: Promise<Result>) {
  try {
    return await saving;
  } catch (error) {
    toast(error instanceof Error ? error.message : 'That was not saved', {
      tone: 'danger',
    });
    return undefined;
  }
}
