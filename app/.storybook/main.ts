import type { StorybookConfig } from '@storybook/react-native-web-vite';

export default {
  stories: ['../src/components/**/*.stories.tsx'],
  framework: {
    name: '@storybook/react-native-web-vite',
    options: { builder: { viteConfigPath: '.storybook/vite.config.mts' } },
  },
  core: { disableTelemetry: true, disableWhatsNewNotifications: true },
} satisfies StorybookConfig;
