import { setImmediate as nextTurn } from 'node:timers/promises';

import { uniformInt } from 'pure-rand/distribution/uniformInt';
import { mersenne } from 'pure-rand/generator/mersenne';

/**
 * Holds every request, reply, event, disk access and timer as a step, and lets
 * a seed choose which happens next and which go wrong.
 */
export class Scheduler {
  steps = [];
  faulty = true;
  /** How often each fault struck. */
  faults = {};
  /** Awaited after each write to the server, until its events have become steps. */
  afterWrite = async () => {};

  constructor(seed) {
    this.generator = mersenne(seed);
  }

  pick(items) {
    return items[uniformInt(this.generator, 0, Math.max(0, items.length - 1))];
  }

  chance(percent) {
    return uniformInt(this.generator, 0, 99) < percent;
  }

  strikes(fault, percent = 100) {
    if (!this.faulty || !this.chance(percent)) return false;
    this.faults[fault] = (this.faults[fault] ?? 0) + 1;
    return true;
  }

  /** Steps of one owner that name the same `line` keep their order. */
  add(step) {
    this.steps.push(step);
    return () => this.#remove(other => other === step);
  }

  cancelAllOf(owner) {
    this.#remove(step => step.owner === owner);
  }

  /** Resolves to false when nothing is left to happen. */
  async step({ timers }) {
    await nextTurn();
    const chosen = this.pick(
      this.steps.filter(step => timers || !step.isTimer),
    );
    if (!chosen) return false;
    const step = chosen.line
      ? this.steps.find(
          ({ owner, line }) => owner === chosen.owner && line === chosen.line,
        )
      : chosen;
    this.#remove(other => other === step);
    await step.run();
    await nextTurn();
    return true;
  }

  async runUntilQuiet() {
    for (let count = 0; await this.step({ timers: false }); count++) {
      if (count > 50_000) throw new Error('The devices never come to rest');
    }
  }

  /** Lets enough time pass for every timer now set to fire. */
  async passTime() {
    for (const step of this.steps) step.isTimer = false;
    await this.runUntilQuiet();
  }

  #remove(matches) {
    this.steps = this.steps.filter(step => !matches(step));
  }
}
