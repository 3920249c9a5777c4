import {PALETTE_NAMES} from '../../../models/settings';
import {LAKE_PROJECTION} from '../../simulators/lake/lake';
import {fillSonarHistory} from '../fillSonarHistory';
import type {Scene} from '../Scene';

const WEED_EDGE = LAKE_PROJECTION.unproject({x: -48, y: -122});
const WEED_PING_COUNT = 130;

export const scenes: Record<string, Scene> = {
  /** A sonar that reports no fish loses its link, and regains it at the weed bed. */
  async weedAndArches({preview, t, capture}) {
    await preview.evaluate(async ({connectDevice, services}) => {
      await services.settings.update({liveLayout: 'sonar'});
      await connectDevice('koggerSonar');
    });
    await fillSonarHistory(preview, 170);
    await preview.evaluate(({simulation}) =>
      simulation.setFailure('signalLoss', true),
    );
    await preview.openTab(t('common.tabs.live'));
    await preview.waitForText(t('sonar.states.noSignal'));
    await preview.evaluate(
      ({services: {sonar}, simulation}, {position, pingCount}) => {
        const endIndex = sonar.history.scrollIndex + pingCount;
        simulation.devices.koggerSonar.carrier.physics.position = position;
        simulation.setFailure('signalLoss', false);
        sonar.onPing(() => {
          if (sonar.history.scrollIndex === endIndex) {
            sonar.history.pause();
          }
        });
      },
      {position: WEED_EDGE, pingCount: WEED_PING_COUNT},
    );
    await preview.waitForText(t('sonar.pausedHint'));
    for (const palette of [...PALETTE_NAMES].reverse()) {
      await preview.evaluate(
        ({services}, name) => services.settings.update({palette: name}),
        palette,
      );
      await capture(`weed-${palette}`);
    }
    await preview.press(t('sonar.display.title'));
    await preview.press(t('sonar.display.bottomLock'), 'switch');
    await capture('bottom-lock-display');
    await preview.press(t('common.close'));
    await capture('bottom-lock-paused');
    await preview.press(t('sonar.resume'));
    await capture('bottom-lock');
  },
};
