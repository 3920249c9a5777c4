import type {Scene} from '../Scene';

export const scenes: Record<string, Scene> = {
  overview: async ({preview, t, capture}) => {
    await preview.openTab(t('common.tabs.settings'));
    await capture('settings');
    await preview
      .getByRole('button', t('settings.about.title'))
      .scrollIntoViewIfNeeded();
    await capture('settings-data');
    await preview.press(t('settings.about.title'));
    await capture('about');
    await preview.press(t('settings.about.licenses'));
    await capture('licenses');
  },
};
