import {PALETTE_NAMES} from '../../../models/settings';
import {fillSonarHistory} from '../fillSonarHistory';
import type {Scene} from '../Scene';

export const scenes: Record<string, Scene> = {
  /** A sonar that reports no fish leaves the weed bed, and loses its link on the way. */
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
    await preview.evaluate(({simulation}) =>
      simulation.setFailure('signalLoss', false),
    );
    await preview
      .getByText(t('sonar.states.noSignal'))
      .waitFor({state: 'hidden'});
    await fillSonarHistory(preview, 250);
    await preview.press(t('sonar.pause'));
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
    await capture('bottom-lock-paused', {night: true});
    await preview.press(t('sonar.resume'));
    await capture('bottom-lock');
  },
};
