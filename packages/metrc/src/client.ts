import { z } from 'zod';

import { MetrcError, parseJson } from './errors';
import {
  facilitySchema,
  METRC_LIMITS,
  type MetrcAdjustment,
  packageSchema,
  pastAdjustmentSchema,
  reasonSchema,
} from './protocol';
import { type MetrcAccess, type Query, Transport } from './transport';

const BEFORE_METRC = '2010-01-01T00:00:00Z';
const MAX_PAGES = 10_000;
/** Windows reach this far past both ends, as Metrc's clock is not ours. */
const CLOCK_MARGIN_MS = 10 * 60 * 1000;

const iso = (ms: number) => new Date(ms).toISOString();

/** The part of Metrc's v2 API that adjusting packages needs. Failures are `MetrcError`s. */
export class MetrcClient {
  readonly #transport: Transport;

  constructor(access: MetrcAccess) {
    this.#transport = new Transport(access);
  }

  get answeredByStandIn() {
    return this.#transport.answeredByStandIn;
  }

  facilities() {
    return this.#read('/facilities/v2', {}, z.array(facilitySchema));
  }

  async adjustmentReasons(licenseNumber: string) {
    const reasons = await this.#list(
      '/packages/v2/adjust/reasons',
      { licenseNumber },
      reasonSchema,
    );
    return reasons.map(reason => reason.Name);
  }

  async package(licenseNumber: string, label: string) {
    try {
      return await this.#read(
        `/packages/v2/${encodeURIComponent(label)}`,
        { licenseNumber },
        packageSchema,
      );
    } catch (error) {
      // Metrc gives the same answer for another licence's tag as for a bad key.
      throw error instanceof MetrcError && error.failure === 'unauthorized'
        ? new MetrcError(
            'unauthorized',
            `Metrc has no package ${label} under licence ${licenseNumber}, or denied the keys access to it.`,
          )
        : error;
    }
  }

  /**
   * Without a window, some states silently list only recent packages. Others
   * refuse a window over 24 hours, and list everything without one.
   */
  async activePackages(licenseNumber: string) {
    const list = (window: Query) =>
      this.#list(
        '/packages/v2/active',
        { licenseNumber, ...window },
        packageSchema,
      );
    try {
      return await list({
        lastModifiedStart: BEFORE_METRC,
        lastModifiedEnd: iso(Date.now() + CLOCK_MARGIN_MS),
      });
    } catch (error) {
      if (error instanceof MetrcError && /cannot exceed/i.test(error.message))
        return list({});
      throw error;
    }
  }

  /** The licence's adjustment history, read in windows that every state accepts. */
  async adjustmentsBetween(licenseNumber: string, from: Date, to: Date) {
    const end = to.getTime() + CLOCK_MARGIN_MS;
    const windows = [];
    for (
      let start = from.getTime() - CLOCK_MARGIN_MS;
      start < end;
      start += METRC_LIMITS.windowMs
    ) {
      const query = {
        licenseNumber,
        lastModifiedStart: iso(start),
        lastModifiedEnd: iso(Math.min(end, start + METRC_LIMITS.windowMs)),
      };
      windows.push(
        await this.#list(
          '/packages/v2/adjustments',
          query,
          pastAdjustmentSchema,
        ),
      );
    }
    return windows.flat();
  }

  /**
   * Adds signed changes, ten at most. POST is the verb for that; PUT would set
   * totals and erase sales. `deadline` replaces the client's own time-out.
   */
  async adjust(
    licenseNumber: string,
    adjustments: readonly MetrcAdjustment[],
    deadline?: AbortSignal,
  ) {
    if (adjustments.length > METRC_LIMITS.objectsPerWrite) {
      throw new MetrcError(
        'refused',
        `Metrc takes at most ${METRC_LIMITS.objectsPerWrite} adjustments in one request.`,
      );
    }
    const body = await this.#transport.write(
      '/packages/v2/adjust',
      { licenseNumber },
      adjustments,
      deadline,
    );
    // A maintenance page can come with a 200.
    if (body.trim() && parseJson(body) === undefined) throw unreadableAnswer();
  }

  async #read<T>(path: string, query: Query, schema: z.ZodType<T>) {
    const answer = schema.safeParse(
      parseJson(await this.#transport.read(path, query)),
    );
    if (!answer.success) throw unreadableAnswer();
    return answer.data;
  }

  async #list<T>(path: string, query: Query, item: z.ZodType<T>) {
    const pageSchema = z.union([
      z.object({ Data: z.array(item), TotalPages: z.int().max(MAX_PAGES) }),
      z.array(item).transform(Data => ({ Data, TotalPages: 1 })),
    ]);
    const page = (number: number) =>
      this.#read(
        path,
        {
          ...query,
          pageNumber: String(number),
          pageSize: String(METRC_LIMITS.pageSize),
        },
        pageSchema,
      );

    const first = await page(1);
    const pages = [first];
    while (pages.length < first.TotalPages) {
      const length = Math.min(
        METRC_LIMITS.concurrentReads,
        first.TotalPages - pages.length,
      );
      const next = Array.from({ length }, (_, index) =>
        page(pages.length + index + 1),
      );
      pages.push(...(await Promise.all(next)));
    }
    return pages.flatMap(({ Data }) => Data);
  }
}

const unreadableAnswer = () =>
  new MetrcError('uncertain', 'Metrc’s answer could not be read.');
