import {CommandError} from '../../models/deviceCommand';
import type {Message} from './messages';
import type {VehicleChannel} from './VehicleChannel';

const READ_BY_NAME_INDEX = -1;
const PARAM_TYPE_FLOAT = 9;
const READ_POLICY = {timeoutMs: 700, maxAttemptCount: 3};

/** The boat's settings that the app has asked for. They follow changes made by other ground stations. */
export class Parameters {
  private readonly values = new Map<string, number | null>();

  constructor(private readonly channel: VehicleChannel) {}

  get(name: string): number | null {
    return this.values.get(name) ?? null;
  }

  /** A boat does not answer for a parameter that it lacks, so a timeout leaves the value unknown. */
  async read(name: string): Promise<void> {
    this.values.set(name, this.get(name));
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

  async write(name: string, value: number): Promise<void> {
    const reply = await this.channel.request<Message<'PARAM_VALUE'>>(name, {
      name: 'PARAM_SET',
      paramId: name,
      paramValue: value,
      paramType: PARAM_TYPE_FLOAT,
    });
    if (reply.paramValue !== value) {
      throw new CommandError('other');
    }
  }

  handleMessage(message: Message): void {
    if (message.name === 'PARAM_VALUE' && this.values.has(message.paramId)) {
      this.values.set(message.paramId, message.paramValue);
      this.channel.resolve(message.paramId, message);
    }
  }
}
