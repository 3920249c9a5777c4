import {CommandError} from '../../models/deviceCommand';
import type {Message} from './messages';
import type {VehicleChannel} from './VehicleChannel';

const READ_BY_NAME_INDEX = -1;
const PARAM_TYPE_FLOAT = 9;
const READ_POLICY = {timeoutMs: 700, maxAttemptCount: 3};
/** The boat queues 20 requests and drops the rest. On a slow link, each also delays the user's commands. */
const CONCURRENT_READ_COUNT = 4;

export type ParameterReader = Pick<Parameters, 'get'>;

/** The boat's settings that the app has asked for. They follow changes made by other ground stations. */
export class Parameters {
  private readonly values = new Map<string, number | null>();
  private readonly pendingReads = new Map<string, Promise<void>>();

  constructor(private readonly channel: VehicleChannel) {}

  /** Null until the boat has answered. It does not answer for a parameter that it lacks. */
  get(name: string): number | null {
    return this.values.get(name) ?? null;
  }

  wasRequested(name: string): boolean {
    return this.values.has(name);
  }

  /** Requests each unknown value once. `getNames` is called again after each answer, which can add names. */
  async readUnknown(getNames: () => string[]): Promise<void> {
    const requestedNames = new Set<string>();
    const readNext = async (): Promise<void> => {
      const name = getNames().find(
        candidate =>
          this.get(candidate) === null && !requestedNames.has(candidate),
      );
      if (name) {
        requestedNames.add(name);
        await this.read(name);
        await readNext();
      }
    };
    await Promise.all(Array.from({length: CONCURRENT_READ_COUNT}, readNext));
  }

  async write(name: string, value: number): Promise<void> {
    await this.pendingReads.get(name);
    this.values.set(name, this.get(name));
    const reply = await this.channel.request<Message<'PARAM_VALUE'>>(name, {
      name: 'PARAM_SET',
      paramId: name,
      paramValue: value,
      paramType: PARAM_TYPE_FLOAT,
    });
    if (reply.paramValue !== Math.fround(value)) {
      throw new CommandError('other');
    }
  }

  handleMessage(message: Message): void {
    if (message.name === 'PARAM_VALUE' && this.values.has(message.paramId)) {
      this.values.set(message.paramId, message.paramValue);
      this.channel.resolve(message.paramId, message);
    }
  }

  /** Overlapping reads of `name` share one request. */
  private read(name: string): Promise<void> {
    const read =
      this.pendingReads.get(name) ??
      this.requestValue(name).finally(() => this.pendingReads.delete(name));
    this.pendingReads.set(name, read);
    return read;
  }

  private async requestValue(name: string): Promise<void> {
    this.values.set(name, null);
    try {
      await this.channel.request(
        name,
        {
          name: 'PARAM_REQUEST_READ',
          paramId: name,
          paramIndex: READ_BY_NAME_INDEX,
        },
        READ_POLICY,
      );
    } catch (error) {
      if (!(error instanceof CommandError && error.failure === 'timeout')) {
        throw error;
      }
    }
  }
}
