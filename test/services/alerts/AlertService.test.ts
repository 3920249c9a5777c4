import {AlertService} from '../../../services/alerts/AlertService';

const BOAT_ALERT = {kind: 'lowBattery', deviceId: 'boat', severity: 'safety'};
const SONAR_ALERT = {
  kind: 'lowBattery',
  deviceId: 'sonar',
  severity: 'warning',
};

let service;
const getAlerts = () => service.store.getState().alerts;

beforeEach(() => {
  service = new AlertService();
});

it('keeps a safety alert before a later warning', () => {
  service.raise(BOAT_ALERT);
  service.raise(SONAR_ALERT);
  expect(getAlerts()).toEqual([BOAT_ALERT, SONAR_ALERT]);
});

it('updates the values of an alert without raising it again', () => {
  const listener = jest.fn();
  service.onRaise(listener);
  service.raise({...BOAT_ALERT, percentage: 15});
  service.raise({...BOAT_ALERT, percentage: 14});
  expect(getAlerts()).toMatchObject([{percentage: 14}]);
  expect(listener).toHaveBeenCalledTimes(1);
});

it('hides an acknowledged alert while its condition lasts', () => {
  service.raise(BOAT_ALERT);
  service.acknowledge(BOAT_ALERT);
  service.raise({...BOAT_ALERT, percentage: 14});
  expect(getAlerts()).toEqual([]);
});

it('shows an acknowledged alert again when its condition recurs', () => {
  service.raise(BOAT_ALERT);
  service.acknowledge(BOAT_ALERT);
  service.clear(BOAT_ALERT);
  service.raise(BOAT_ALERT);
  expect(getAlerts()).toEqual([BOAT_ALERT]);
});
