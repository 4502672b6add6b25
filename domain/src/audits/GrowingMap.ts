const MOST_COPIED = 200;

/** A map that is cheap to copy: copies share all but the latest entries. Once copied, it must not change. */
export class GrowingMap<Value> {
  private shared: ReadonlyMap<string, Value> = new Map();
  private latest = new Map<string, Value>();

  get(key: string) {
    return this.latest.get(key) ?? this.shared.get(key);
  }

  set(key: string, value: Value) {
    this.latest.set(key, value);
  }

  keys() {
    return this.merged().keys();
  }

  copy() {
    const copy = new GrowingMap<Value>();
    if (this.latest.size > MOST_COPIED) {
      copy.shared = this.merged();
    } else {
      copy.shared = this.shared;
      copy.latest = new Map(this.latest);
    }
    return copy;
  }

  private merged() {
    if (this.shared.size === 0) return this.latest;
    const all = new Map(this.shared);
    this.latest.forEach((value, key) => all.set(key, value));
    return all;
  }
}
