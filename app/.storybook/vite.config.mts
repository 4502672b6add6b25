import { defineConfig } from 'vite';

import appConfig from '../vite.config.mts';

export default defineConfig(environment => ({
  resolve: appConfig(environment).resolve,
}));
