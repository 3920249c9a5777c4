import {screen} from '@testing-library/react-native';

import {createPictureScene} from '../../../components/transfer/sharing/createPictureScene';
import {getDefaultSettings} from '../../../models/settings';
import {Formatter} from '../../../translation/formatter';
import {recordScan} from '../../services/transfer/sharing/support';
import {createSpot, getLakePosition} from '../../support/createRecord';
import {
  openTab,
  press,
  renderApp,
  runInApp,
  waitForText,
} from '../../support/renderApp';
import {waitUntil} from '../../support/fakeTimers';

describe('the Share water screen', () => {
  let app;

  async function shareFile() {
    await press('Share file');
    await waitUntil(() => app.phone.sharedFiles.length > 0);
    return app.phone.sharedFiles[0];
  }

  beforeEach(async () => {
    app = await renderApp();
    const {records} = app.services;
    await runInApp(async () => {
      const {id: waterId} = await records.waters.create('Mill pond', null);
      await recordScan(app, waterId);
      await createSpot(records, {waterId, name: 'Reed bed'});
      await createSpot(records, {waterId, name: 'Gravel bar'});
    });
    await openTab('Records');
    await press('Waters', 'radio');
    await press(/Mill pond/);
    await press('Share water');
    await waitForText('Share file');
  });

  test('starts with nothing selected', () => {
    expect(screen.getAllByRole('checkbox', {checked: false})).toHaveLength(2);
    expect(
      screen.getByRole('switch', {name: 'Include echoes'}),
    ).not.toBeChecked();
  });

  test('says which tracks are left out', () => {
    expect(
      screen.getByText(/turns or ends at an unticked spot is left out/),
    ).toBeOnTheScreen();
  });

  test('shares only the selected spot', async () => {
    await press('Reed bed', 'checkbox');

    const {name, bytes} = await shareFile();

    expect(name).toBe('Mill-pond.leadwater');
    expect(
      new TextDecoder().decode(bytes).match(/Reed bed|Gravel bar/g),
    ).toEqual(['Reed bed']);
  });

  test('keeps the selection after a full disk', async () => {
    await press('Reed bed', 'checkbox');
    app.files.isDiskFull = true;

    await press('Share file');

    await waitForText(/storage is full/);
    expect(screen.getByRole('checkbox', {name: 'Reed bed'})).toBeChecked();
  });
});

describe('the picture', () => {
  const spots = [
    {id: 'a', name: 'Reed bed', ...getLakePosition(0, 30)},
    {id: 'b', name: 'Gravel bar', ...getLakePosition(400, 90)},
  ];

  function createScene(storedSpots, selectedIds) {
    const t = key => key;
    const contents = {
      name: 'Mill pond',
      spots: storedSpots,
      launchSites: [],
      routes: [],
      areas: [],
    };
    return createPictureScene(
      {contents, selectedIds: new Set(selectedIds), depth: null},
      t,
      new Formatter(t, 'en', getDefaultSettings('DE')),
    );
  }

  test('names a selected spot', () => {
    expect(createScene(spots, ['a']).captions).toMatchObject([
      {text: 'Reed bed'},
    ]);
  });

  test('is not affected by an unselected spot', () => {
    expect(createScene(spots, ['a'])).toEqual(createScene([spots[0]], ['a']));
  });
});
