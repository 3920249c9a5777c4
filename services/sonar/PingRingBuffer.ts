import type {Ping, PingSequence} from '../../models/ping';

/** The newest `capacity` pings. */
export class PingRingBuffer implements PingSequence {
  /** The number of pings ever pushed. */
  endIndex = 0;
  private slots: Ping[] = [];

  constructor(private readonly capacity: number) {}

  get startIndex(): number {
    return Math.max(0, this.endIndex - this.capacity);
  }

  get(index: number): Ping | undefined {
    return index >= this.startIndex && index < this.endIndex
      ? this.slots[index % this.capacity]
      : undefined;
  }

  push(ping: Ping): void {
    this.slots[this.endIndex % this.capacity] = ping;
    this.endIndex++;
  }

  clone(): PingRingBuffer {
    const copy = new PingRingBuffer(this.capacity);
    copy.slots = [...this.slots];
    copy.endIndex = this.endIndex;
    return copy;
  }
}
