import { join } from 'node:path';

import express from 'express';

import { notFound } from './errors';

export const webApp = (webDir: string) =>
  express
    .Router()
    .use(
      '/assets',
      // These files are named by their contents.
      express.static(join(webDir, 'assets'), { immutable: true, maxAge: '1y' }),
      () => {
        throw notFound('File');
      },
    )
    .use(express.static(webDir))
    .get('/{*screen}', (_request, response) =>
      response.sendFile('index.html', { root: webDir }),
    );
