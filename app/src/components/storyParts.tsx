import type { Decorator } from '@storybook/react-native-web-vite';
import type { ComponentType } from 'react';
import { action } from 'storybook/actions';
import { useArgs } from 'storybook/preview-api';

import { Group } from './Group';
import { Inset } from './Inset';

/** A story whose arguments are checked against the component's props. */
export interface Story<Component> {
  args: Component extends ComponentType<infer Props> ? Partial<Props> : never;
}

export const onPress = action('pressed');

export const rooms = ['Vault', 'Sales Floor', 'Fridge'].map(label => ({
  label,
  value: label,
}));

export const inGroup: Decorator = Story => (
  <Group>
    <Story />
  </Group>
);

export const inset: Decorator = Story => (
  <Inset>
    <Story />
  </Inset>
);

/** Feeds `onChange` back into `value`, and `onClose` into `open`. */
export const controlled: Decorator = function Controlled(Story) {
  const [args, update] = useArgs();
  return (
    <Story
      args={{
        ...args,
        onChange: (value: unknown) => update({ value }),
        ...('open' in args && { onClose: () => update({ open: false }) }),
      }}
    />
  );
};
