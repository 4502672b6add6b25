import type { ReportFormat } from '@dispensary/domain';

import type { FileAnswer } from '../../http/route';
import type { Report } from './report';

export * from './report';

// Loaded on first use, which keeps start-up quick and memory low.
const writers = {
  pdf: () => import('./pdf'),
  xlsx: () => import('./xlsx'),
  csv: () => import('./csv'),
};

export async function renderReport(
  report: Report,
  format: ReportFormat,
): Promise<FileAnswer> {
  const { write } = await writers[format]();
  const name = report.filename.replace(/[^\p{L}\p{N}]+/gu, '-');
  return { filename: `${name}.${format}`, bytes: await write(report) };
}
