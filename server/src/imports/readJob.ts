import type { ErrorBody, FileKind } from '@dispensary/domain';
import {
  FileError,
  readSalesFile,
  readStockFile,
  type SalesFileContent,
  type SalesFileOptions,
  type StockFileContent,
  type StockFileOptions,
} from '@dispensary/stock-files';

export interface FileContents {
  stock: StockFileContent;
  sales: SalesFileContent;
}

export interface ReadJob {
  kind: FileKind;
  bytes: Uint8Array;
  options: StockFileOptions & SalesFileOptions;
}

/** Plain data, since it may cross between processes. */
export type ReadOutcome =
  { file: FileContents[FileKind] } | { refusal: ErrorBody };

export async function runReadJob({
  kind,
  bytes,
  options,
}: ReadJob): Promise<ReadOutcome> {
  try {
    const read = kind === 'stock' ? readStockFile : readSalesFile;
    return { file: await read(bytes, options) };
  } catch (error) {
    if (!(error instanceof FileError)) throw error;
    const { code, message, question } = error;
    return { refusal: { code, message, details: question } };
  }
}
