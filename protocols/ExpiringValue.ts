/** The latest value of a reading, which becomes null when the device stops repeating it. */
export class ExpiringValue<Value> {
  private value: Value | null = null;
  private updatedAtMs = 0;

  constructor(private readonly maxAgeMs: number) {}

  get(): Value | null {
    const ageMs = performance.now() - this.updatedAtMs;
    return ageMs <= this.maxAgeMs ? this.value : null;
  }

  set(value: Value | null): void {
    this.value = value;
    this.updatedAtMs = performance.now();
  }
}
