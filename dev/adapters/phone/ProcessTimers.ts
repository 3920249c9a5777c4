import type {Unsubscribe} from '../../../models/emitter';
import {isExternal} from '../../simulators/externalCallbacks';

type Callback = (...parameters: unknown[]) => void;

/** Holds the app's timers back while `areRunning` is false. As in React Native, each overdue one then fires once. */
export class ProcessTimers {
  private readonly overdueCallbacks = new Map<unknown, () => void>();
  private generation = 0;

  constructor(private readonly areRunning: () => boolean) {}

  /** Replaces the global timer functions, because the app shares them with the simulators. */
  install(): Unsubscribe {
    const originals = {setTimeout, setInterval, clearTimeout, clearInterval};
    Object.assign(globalThis, {
      setTimeout: this.wrapSetFunction(setTimeout),
      setInterval: this.wrapSetFunction(setInterval),
      clearTimeout: this.wrapClearFunction(clearTimeout),
      clearInterval: this.wrapClearFunction(clearInterval),
    });
    return () => Object.assign(globalThis, originals);
  }

  fireOverdue(): void {
    for (const [timer, callback] of this.overdueCallbacks) {
      if (this.areRunning()) {
        this.overdueCallbacks.delete(timer);
        callback();
      }
    }
  }

  /** No timer that was set before this call fires again. */
  discardAll(): void {
    this.generation++;
    this.overdueCallbacks.clear();
  }

  private wrapSetFunction<SetTimer extends typeof setInterval>(
    setTimer: SetTimer,
  ): SetTimer {
    return new Proxy(setTimer, {
      apply: (_, __, [callback, delayMs, ...rest]: [Callback, number]) => {
        const {generation} = this;
        const runCallback = (): void => callback(...rest);
        const timer = setTimer(() => {
          if (isExternal(callback)) {
            runCallback();
          } else if (generation !== this.generation) {
            clearInterval(timer);
          } else if (this.areRunning()) {
            runCallback();
          } else {
            this.overdueCallbacks.set(timer, runCallback);
          }
        }, delayMs);
        return timer;
      },
    });
  }

  private wrapClearFunction(
    clearTimer: typeof clearTimeout,
  ): typeof clearTimeout {
    return timer => {
      this.overdueCallbacks.delete(timer);
      clearTimer(timer as number);
    };
  }
}
