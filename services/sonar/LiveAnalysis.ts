import type {Ping} from '../../models/ping';
import {Task} from '../common/Task';
import type {Lifecycle} from '../core/Lifecycle';
import type {SettingsService} from '../core/SettingsService';
import {
  type AnalysisOptions,
  EchoAnalyzer,
} from '../echogram/analysis/EchoAnalyzer';
import {HISTORY_PING_COUNT} from './LiveHistory';
import {PingRingBuffer} from './PingRingBuffer';

const BATCH_PING_COUNT = 64;

interface Dependencies {
  lifecycle: Lifecycle;
  settings: Pick<SettingsService, 'store'>;
}

/** Adds weed and arches to live pings. In the background that waits for the return, unless the fish alarm needs it. */
export class LiveAnalysis {
  private options: AnalysisOptions = {findsArches: false};
  private analyzer = new EchoAnalyzer(this.options);
  private deferredPings = new PingRingBuffer(HISTORY_PING_COUNT);

  constructor(private readonly dependencies: Dependencies) {}

  reset(options: AnalysisOptions): void {
    this.options = options;
    this.analyzer = new EchoAnalyzer(options);
    this.deferredPings = new PingRingBuffer(HISTORY_PING_COUNT);
  }

  annotate(ping: Ping): void {
    const {lifecycle, settings} = this.dependencies;
    const feedsAlarm =
      this.options.findsArches && settings.store.getState().fishAlarm;
    if (lifecycle.isForeground() || feedsAlarm) {
      Object.assign(ping, this.analyzer.analyze(ping));
    } else {
      this.deferredPings.push(ping);
      lifecycle.runInForeground(this.annotateDeferredPings);
    }
  }

  private readonly annotateDeferredPings = (): void => {
    const {analyzer, deferredPings: pings} = this;
    this.reset(this.options);
    new Task().forEachBatch(
      pings.endIndex - pings.startIndex,
      (start, end) => {
        for (let offset = start; offset < end; offset++) {
          const ping = pings.get(pings.startIndex + offset);
          if (ping) {
            Object.assign(ping, analyzer.analyze(ping));
          }
        }
      },
      BATCH_PING_COUNT,
    );
  };
}
