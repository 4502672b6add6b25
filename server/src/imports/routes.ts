import { api } from '@dispensary/domain';

import { route, routeWithoutTransaction } from '../http/route';
import { applyImport } from './applyImport';
import { getImport, listImports } from './importRecords';
import { reviseImport, uploadImport } from './previewImport';
import { expectFile } from './readers';

export const importsRoutes = [
  routeWithoutTransaction(
    api.uploadImport,
    ({ services, actor, query, body }) =>
      uploadImport(services, actor, query, body),
  ),
  route(api.reviseImport, (work, { params, body }) =>
    reviseImport(work, params.id, body),
  ),
  route(api.applyImport, (work, { params, body }) =>
    applyImport(work, params.id, body),
  ),
  route(api.listImports, (work, { query }) => {
    // The Import screen asks for this while the user picks a file.
    expectFile();
    return listImports(work, query);
  }),
  route(api.getImport, (work, { params }) => getImport(work, params.id)),
  routeWithoutTransaction(api.getFileTemplate, async ({ query: { kind } }) => {
    const { TEMPLATES } = await import('@dispensary/stock-files');
    return {
      filename: `${kind}-template.csv`,
      bytes: Buffer.from(TEMPLATES[kind]),
    };
  }),
];
