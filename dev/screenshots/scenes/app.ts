import {DATABASE_NAME} from '../../../services/database/openDatabase';
import type {Scene, SceneContext} from '../Scene';

async function restartWithNewerDatabase({
  preview,
  t,
}: SceneContext): Promise<void> {
  await preview.evaluate(async ({adapters}, databaseName) => {
    const database = await adapters.sqlite.open(databaseName);
    await database.execute('PRAGMA user_version = 999');
  }, DATABASE_NAME);
  await preview.page.reload();
  await preview.waitForText(t('common.recovery.startTitle'));
}

export const scenes: Record<string, Scene> = {
  recovery: async ({preview, t, capture}) => {
    await preview.openTab(t('common.tabs.settings'));
    // The About screen reads the version during its render.
    await preview.evaluate(({adapters}) => {
      Object.defineProperty(adapters.config, 'appVersion', {
        get: () => {
          throw new Error('expected render failure');
        },
      });
    });
    await preview.press(t('settings.about.title'));
    await preview.waitForText(t('common.recovery.crashTitle'));
    await capture('app-recovery');
  },

  startup: async context => {
    await restartWithNewerDatabase(context);
    await context.capture('app-startup-failed');
  },

  // The variants cannot change the theme without the services.
  startupAtNight: async context => {
    await context.preview.evaluate(({services}) =>
      services.settings.update({theme: 'night'}),
    );
    await restartWithNewerDatabase(context);
    await context.capture('app-startup-failed-night');
  },
};
