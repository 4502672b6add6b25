import express from 'express';

import type { Services } from '../services';
import { answerError } from './answerError';
import { apiRouter } from './apiRouter';
import type { Route } from './route';

export function createApp(services: Services, routes: Route[]) {
  const { webDir } = services.config;
  return express()
    .disable('x-powered-by')
    .disable('etag')
    .use('/api', (_request, response, next) => {
      // Devices correct their clocks by this header (C1).
      response.set({
        'X-Server-Time': String(Date.now()),
        'Cache-Control': 'no-store',
      });
      next();
    })
    .use('/api', apiRouter(services, routes))
    .use(express.static(webDir))
    .get('/{*screen}', (_request, response) =>
      response.sendFile('index.html', { root: webDir }),
    )
    .use(answerError(services.log));
}
