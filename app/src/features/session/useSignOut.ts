import { countOf } from '@dispensary/domain';

import { confirm } from '@/components';
import { useQueued, useSessionActions } from '@/data';

/** Signs out, asking first if that would leave work unsent. */
export function useSignOut() {
  const { signOut } = useSessionActions();
  const { waiting, refused } = useQueued();
  const unsent = waiting + refused;
  return async () => {
    const agreed =
      unsent === 0 ||
      (await confirm({
        title: `${countOf(unsent, 'change')} not sent yet`,
        message:
          'Unsent work stays on this device, and is sent only after you sign in here again.',
        confirmLabel: 'Sign out',
      }));
    if (agreed) await signOut();
  };
}
