import {fireEvent, screen} from '@testing-library/react-native';

import {
  createRoute,
  createSpot,
  getLakePosition,
} from '../../support/createRecord';
import {
  fillField,
  openTab,
  press,
  renderApp,
  runInApp,
} from '../../support/renderApp';

let records;
let depthMaps;

beforeEach(async () => {
  ({records, depthMaps} = (await renderApp()).services);
  await openTab('Records');
});

test.each(['Spots', 'Scans', 'Routes', 'Waters'])(
  '%s has an empty state',
  async kind => {
    await press(kind, 'radio');
    expect(
      screen.getByText(new RegExp(`^No ${kind.toLowerCase()} yet`)),
    ).toBeOnTheScreen();
  },
);

test('an invalid route says so and offers no Go', async () => {
  await runInApp(async () =>
    createRoute(records, [await createSpot(records)], {name: 'Margins'}),
  );
  await press('Routes', 'radio');
  await press('Margins');
  expect(screen.getByText(/cannot run/)).toBeOnTheScreen();
  expect(screen.getByLabelText('Waypoint: 1')).toBeOnTheScreen();
  expect(screen.queryByRole('button', {name: 'Preview trip'})).toBeNull();
});

test('a route lists its spots and its length', async () => {
  await runInApp(async () =>
    createRoute(records, [
      await createSpot(records, {name: 'Near', ...getLakePosition(0, 0)}),
      await createSpot(records, {name: 'Far', ...getLakePosition(30, 40)}),
    ]),
  );
  await press('Routes', 'radio');
  await press('Margins');
  expect(await screen.findByText('Far')).toBeOnTheScreen();
  expect(screen.getByLabelText(/^Length: 50\sm$/)).toBeOnTheScreen();
});

test('a route can be reassigned to another water', async () => {
  const water = await runInApp(() => records.waters.create('Mill Pond', null));
  const route = await runInApp(async () =>
    createRoute(records, [await createSpot(records)], {name: 'Margins'}),
  );
  await press('Routes', 'radio');
  await press('Margins');
  await press('Water');
  await press('Mill Pond', 'radio');
  expect(await records.routes.get(route.id)).toEqual({
    ...route,
    waterId: water.id,
  });
});

test('a new water is listed as the current one', async () => {
  await press('Waters', 'radio');
  await press('New water');
  await fillField('Name', 'Mill Pond');
  await press('Save');
  expect(screen.getByRole('button', {name: 'Mill Pond'})).toHaveTextContent(
    /Current/,
  );
});

test('a double tap on Save creates one water', async () => {
  await press('Waters', 'radio');
  await press('New water');
  await fillField('Name', 'Mill Pond');
  const saveButton = screen.getByRole('button', {name: 'Save'});
  await runInApp(() => {
    fireEvent.press(saveButton);
    fireEvent.press(saveButton);
  });
  expect(await records.waters.count()).toBe(1);
});

test('Save can be tried again after a failure', async () => {
  await press('Waters', 'radio');
  await press('New water');
  await fillField('Name', 'Mill Pond');
  jest
    .spyOn(records.waters, 'create')
    .mockRejectedValueOnce(new Error('SQLITE_FULL'));
  await press('Save');
  expect(await records.waters.count()).toBe(0);
  await press('Save');
  expect(await records.waters.count()).toBe(1);
});

test("a water created from a route's picker takes the spots on it", async () => {
  const spot = await runInApp(() => createSpot(records));
  await runInApp(() => createRoute(records, [spot, spot]));
  await press('Routes', 'radio');
  await press('Margins');
  await press('Water');
  await press('New water');
  await fillField('Name', 'Mill Pond');
  await press('Save');
  const [water] = await records.waters.list();
  expect((await records.spots.get(spot.id)).waterId).toBe(water.id);
});

test('a water can be renamed', async () => {
  await runInApp(() => records.waters.create('Mill Pond', null));
  await press('Waters', 'radio');
  await press('Mill Pond');
  await press('Rename');
  await fillField('Name', 'Top Lake');
  await press('Save');
  expect(screen.getByRole('header', {name: 'Top Lake'})).toBeOnTheScreen();
});

test('a water leads to its own spots', async () => {
  const water = await runInApp(() => records.waters.create('Mill Pond', null));
  await runInApp(() =>
    createSpot(records, {name: 'Inside', waterId: water.id}),
  );
  await runInApp(() => createSpot(records, {name: 'Outside'}));
  await press('Waters', 'radio');
  await press('Mill Pond');
  await press('1 spot');
  expect(screen.getByRole('button', {name: 'Inside'})).toBeOnTheScreen();
  expect(screen.queryByRole('button', {name: 'Outside'})).toBeNull();
});

test('a water shows no count before it has been read', async () => {
  await runInApp(() => records.waters.create('Mill Pond', null));
  jest.spyOn(records.spots, 'count').mockReturnValue(new Promise(() => {}));

  await press('Waters', 'radio');
  expect(await screen.findByText(/0 scans/)).not.toHaveTextContent(/0 spots/);
  await press('Mill Pond');
  expect(screen.getByRole('button', {name: 'Spots'})).not.toHaveTextContent(
    /0/,
  );
});

test('a water shows the progress of its depth map', async () => {
  const water = await runInApp(() => records.waters.create('Mill Pond', null));
  await press('Waters', 'radio');
  await press('Mill Pond');
  await runInApp(() =>
    depthMaps
      .find(water.id)
      .store.setState({status: 'building', progress: 0.4}),
  );
  expect(screen.getByText('Drawing the depth map… 40%')).toBeOnTheScreen();
});

test('a failed depth map can be retried', async () => {
  await runInApp(() => records.waters.create('Mill Pond', null));
  await press('Waters', 'radio');
  const listScans = jest
    .spyOn(records.scans, 'list')
    .mockRejectedValue(new Error('read error'));
  await press('Mill Pond');
  await screen.findByText('The depth map could not be drawn');
  listScans.mockRestore();
  await press('Retry');
  expect(
    await screen.findByText(/^Record a scan with a GPS fix/),
  ).toBeOnTheScreen();
});

test('a deleted water leaves its spots unassigned', async () => {
  const water = await runInApp(() => records.waters.create('Mill Pond', null));
  const spot = await runInApp(() => createSpot(records, {waterId: water.id}));
  await press('Waters', 'radio');
  await press('Mill Pond');
  await press('Delete');
  await press('Delete');
  expect((await records.spots.get(spot.id)).waterId).toBeNull();
});

test('a list drops its filter when that water is deleted', async () => {
  const water = await runInApp(() => records.waters.create('Mill Pond', null));
  await runInApp(() => createSpot(records, {waterId: water.id}));
  await press('Waters', 'radio');
  await press('Mill Pond');
  await press('1 spot');
  await runInApp(() => records.waters.remove(water.id));
  expect(
    await screen.findByRole('button', {name: 'Reed bed'}),
  ).toBeOnTheScreen();
  expect(
    screen.queryByRole('button', {name: 'All waters'}),
  ).not.toBeOnTheScreen();
});
