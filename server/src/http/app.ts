import { constants } from 'node:zlib';

import compression from 'compression';
import express, { type RequestHandler } from 'express';
import helmet from 'helmet';
import type { Logger } from 'pino';

import type { Services } from '../services';
import { answerError } from './answerError';
import { apiRouter } from './apiRouter';
import type { Route } from './route';
import { webApp } from './webApp';

const securityHeaders = helmet({
  contentSecurityPolicy: {
    directives: {
      // The barcode decoder is WebAssembly.
      scriptSrc: ["'self'", "'wasm-unsafe-eval'"],
      // react-native-web writes its styles into the page.
      styleSrc: ["'self'", "'unsafe-inline'"],
      fontSrc: ["'self'"],
      frameAncestors: ["'none'"],
      // It would break plain HTTP on a store's own network.
      upgradeInsecureRequests: null,
    },
  },
  strictTransportSecurity: { includeSubDomains: false },
  xFrameOptions: { action: 'deny' },
});

const compress = compression({
  threshold: '8kb',
  level: 2,
  brotli: { params: { [constants.BROTLI_PARAM_QUALITY]: 2 } },
});

const LOOPBACK = /^(::1$|(::ffff:)?127\.)/;

/** Within one machine, compressing takes longer than it saves. */
const compressOverNetworks: RequestHandler = (request, response, next) =>
  LOOPBACK.test(request.ip ?? '') ? next() : compress(request, response, next);

/** Headers, queries and bodies may hold secrets, and are left out. */
const logRequests =
  (log: Logger): RequestHandler =>
  ({ method, baseUrl, path, ip }, response, next) => {
    const start = performance.now();
    response.on('finish', () => {
      const ms = Math.round(performance.now() - start);
      log.info(
        { method, path: baseUrl + path, status: response.statusCode, ms, ip },
        'Request',
      );
    });
    next();
  };

const apiHeaders: RequestHandler = (_request, response, next) => {
  response.set('Cache-Control', 'no-store');
  next();
};

export function createApp(services: Services, routes: Route[]) {
  const { config, log } = services;
  return express()
    .disable('etag')
    .set('trust proxy', config.trustProxy)
    .use(securityHeaders, compressOverNetworks)
    .use('/api', logRequests(log), apiHeaders, apiRouter(services, routes))
    .use(webApp(config.webDir))
    .use(answerError(log));
}
