import { createHash } from 'node:crypto';

import {
  type ColumnMapping,
  FILE_FIELD_LABELS,
  FILE_FIELDS,
  type FileField,
  type FileKind,
  mappingProblems,
  type MappingQuestion,
} from '@dispensary/domain';

import {
  type Cell,
  isBlank,
  isMangledCode,
  looksLikeTag,
  mangledCodeMessage,
  quoted,
  shortened,
  textOf,
} from './cells';
import { FileError } from './errors';
import { headerKey, isPersonal, nameColumns, USUAL_HEADERS } from './headers';
import { type Layout, LAYOUTS, NO_TAGS, OWN_LAYOUT } from './layouts';

const SAMPLE_ROWS = 2000;
const OTHER_IDS = /source|parent|original|(product|variant|order|receipt)id/;

export interface MappingOptions {
  /** The user's choices for this file. With no columns, they are found as usual. */
  mapping?: ColumnMapping;
  /** Earlier choices, by the signature of their headers. */
  remembered?: Record<string, ColumnMapping>;
}

interface Column {
  index: number;
  name: string;
  key: string;
  sample: Cell[];
}

const named = (columns: Column[], name: string) => {
  const key = headerKey(name);
  return columns.find(column => column.key === key);
};

const fieldsOf = (kind: FileKind) => [
  ...FILE_FIELDS[kind].required,
  ...FILE_FIELDS[kind].optional,
];

/** Platforms put the tag in one of several columns, so the values decide. */
function findTagColumn(columns: Column[], kind: FileKind, layout?: Layout) {
  const fixed = layout?.headers?.tag;
  const likely = (fixed ?? USUAL_HEADERS.tag).flatMap(
    name => named(columns, name) ?? [],
  );
  const others = fixed ? [] : columns.filter(({ key }) => !OTHER_IDS.test(key));
  for (const candidates of [likely, others]) {
    const counts = candidates.map(
      ({ sample }) => sample.filter(looksLikeTag).length,
    );
    const best = candidates[counts.indexOf(Math.max(1, ...counts))];
    if (best) return best;
    const mangled = candidates
      .flatMap(({ sample }) => sample)
      .find(cell => isMangledCode(cell) && /2\d$/.test(textOf(cell)));
    if (mangled)
      throw new FileError(`${mangledCodeMessage('The tag', mangled)}.`);
  }
  // With the layout's own tag column, each row says what is wrong with its tag.
  if (layout && likely[0]?.sample.length) return likely[0];
  throw new FileError(NO_TAGS[kind]);
}

function suggestMapping(columns: Column[], kind: FileKind, layout?: Layout) {
  const names = { ...USUAL_HEADERS, ...layout?.headers };
  const mapping: ColumnMapping = { columns: {} };
  let free = columns;
  for (const field of fieldsOf(kind)) {
    const column =
      field === 'tag'
        ? findTagColumn(columns, kind, layout)
        : names[field].map(name => named(free, name)).find(Boolean);
    if (column) mapping.columns[field] = column.name;
    free = free.filter(other => other !== column);
  }
  return mapping;
}

/** Decides which column holds each field, or asks. */
export function chooseColumns(
  kind: FileKind,
  headerRow: Cell[],
  body: Cell[][],
  options: MappingOptions,
) {
  const step = Math.ceil(body.length / SAMPLE_ROWS);
  const sampled = body.filter((_, index) => index % step === 0);
  const columns = nameColumns(headerRow)
    .map((name, index) => ({
      index,
      name,
      key: headerKey(name),
      sample: sampled.map(row => row[index]).filter(cell => !isBlank(cell)),
    }))
    .filter(
      ({ name, index, sample }) =>
        !isPersonal(name) && (sample.length > 0 || !isBlank(headerRow[index])),
    );
  const layout = LAYOUTS[kind].find(({ signs }) =>
    signs.some(sign => sign.every(name => named(columns, name))),
  );
  if (layout?.refusal) throw new FileError(layout.refusal);

  const signature = createHash('sha256')
    .update([kind, ...columns.map(({ key }) => key).sort()].join())
    .digest('hex');
  const namesColumns = Object.keys(options.mapping?.columns ?? {}).length > 0;
  const chosen = namesColumns
    ? options.mapping
    : options.remembered?.[signature];
  const wanted = chosen ?? suggestMapping(columns, kind, layout);
  const mapping: ColumnMapping = { ...wanted, ...options.mapping, columns: {} };
  const indexes: Partial<Record<FileField, number>> = {};
  const doubts: string[] = [];
  if (!chosen && !layout)
    doubts.push('These columns are new here. Say what each one holds.');
  for (const field of fieldsOf(kind)) {
    const name = wanted.columns[field];
    if (!name) continue;
    const column = named(columns, name);
    mapping.columns[field] = column?.name;
    indexes[field] = column?.index;
    if (!column) doubts.push(`The file has no column ${quoted(name)}.`);
    if (!chosen && named(columns, `${name} (2)`)?.name.endsWith('(2)'))
      doubts.push(`Two columns are named ${quoted(name)}. Choose one.`);
  }
  for (const { field, message } of mappingProblems(kind, mapping.columns))
    doubts.push(
      `${FILE_FIELD_LABELS[field]} ${message}. ${layout?.advice ?? ''}`.trim(),
    );

  const headers = columns.map(({ name }) => name);
  const question = (message: string, ask?: MappingQuestion['ask']) =>
    new FileError(message, 'mapping_needed', {
      headers,
      mapping,
      examples: columns.map(({ sample }) => shortened(textOf(sample[0]), 40)),
      ask,
    });
  if (doubts[0]) throw question(doubts[0]);

  return {
    layout: layout?.name ?? OWN_LAYOUT,
    signature,
    headers,
    mapping,
    indexes,
    indexOf: (name: string) => named(columns, name)?.index,
    question,
  };
}
