import type {FileAdapter} from '../../adapters/storage';
import type {Task} from '../common/Task';

const FLUSH_LENGTH = 64 * 1024;

/** Appends UTF-8 text to a new file in batches. Each write is a checkpoint of `task`. */
export class TextFileWriter {
  private readonly encoder = new TextEncoder();
  private pendingText = '';

  constructor(
    private readonly files: FileAdapter,
    private readonly path: string,
    private readonly task: Task,
  ) {}

  async write(text: string): Promise<void> {
    this.pendingText += text;
    if (this.pendingText.length >= FLUSH_LENGTH) {
      await this.flush();
    }
    await this.task.checkpoint();
  }

  async flush(): Promise<void> {
    const bytes = this.encoder.encode(this.pendingText);
    this.pendingText = '';
    await this.files.appendBulk(this.path, bytes);
  }
}
