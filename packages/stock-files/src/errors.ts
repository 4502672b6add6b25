import type { MappingQuestion } from '@dispensary/domain';

/** The whole file is refused. The message says why and what to do. */
export class FileError extends Error {
  constructor(
    message: string,
    readonly code:
      'unreadable_file' | 'too_large' | 'mapping_needed' = 'unreadable_file',
    readonly question?: MappingQuestion,
  ) {
    super(message);
  }
}

/** One row cannot be used. It is no Error, since a stack for each of 200,000 rows takes seconds. */
export class RowFault {
  constructor(readonly message: string) {}
}

/** A value reads two ways, and the rest of the file does not settle which. */
export class Ambiguity extends RowFault {
  constructor(
    message: string,
    readonly ask: NonNullable<MappingQuestion['ask']>,
  ) {
    super(message);
  }
}
