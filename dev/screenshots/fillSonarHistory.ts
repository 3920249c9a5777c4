import type {PreviewPage} from '../browser/PreviewPage';

const FAST_TIME_SCALE = 20;
/** Enough to fill a tablet's width. */
export const ECHO_PING_COUNT = 700;

/** Speeds the simulation up until the sonar has sent `pingCount` pings. */
export async function fillSonarHistory(
  preview: PreviewPage,
  pingCount: number,
): Promise<void> {
  await preview.evaluate(
    ({services: {sonar}, simulation: {clock}}, {count, timeScale}) =>
      new Promise<void>(resolve => {
        clock.timeScale = timeScale;
        const unsubscribe = sonar.onPing(() => {
          if (sonar.history.scrollIndex >= count) {
            clock.timeScale = 1;
            unsubscribe();
            resolve();
          }
        });
      }),
    {count: pingCount, timeScale: FAST_TIME_SCALE},
  );
}
