import '../src/browser/page.css';

import { View } from 'react-native';
import type { Preview } from '@storybook/react-native-web-vite';

import { KitProvider } from '@/components';
import { SchemeProvider } from '@/theme';

export default {
  parameters: { layout: 'fullscreen' },
  decorators: [
    Story => (
      <div style={{ display: 'flex', height: '100vh' }}>
        <SchemeProvider>
          <KitProvider>
            <View style={{ flex: 1, paddingTop: 16 }}>
              <Story />
            </View>
          </KitProvider>
        </SchemeProvider>
      </div>
    ),
  ],
} satisfies Preview;
