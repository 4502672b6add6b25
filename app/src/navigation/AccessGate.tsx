import type { PropsWithChildren } from 'react';

import { hasAccess } from '@dispensary/domain';

import { Group, Screen } from '@/components';
import { useUser } from '@/data';

import { goBack } from './actions';
import type { ScreenDefinition } from './types';

export function AccessGate({
  access,
  children,
}: PropsWithChildren<Required<Pick<ScreenDefinition, 'access'>>>) {
  if (hasAccess(useUser(), access)) return children;
  return (
    <Screen title="No access">
      <Group
        empty={{
          icon: 'admin',
          title: `For ${access}s only`,
          message: 'An admin decides who can do what.',
          action: { label: 'Go back', onPress: goBack },
        }}
      />
    </Screen>
  );
}
