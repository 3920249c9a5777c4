import {createBoatCheckReport} from '../../models/boatCheckReport';
import {EMPTY_STATUS} from '../../models/boatStatus';

const ROVER = {model: 'Rover', batteryLayout: 'single'};
const VOLTAGE_ONLY = {batteryV: [12.4], batteryPct: [null]};
const WITH_PERCENTAGE = {batteryV: [12.4], batteryPct: [80]};

function createReport(codes, reading, packType = undefined) {
  return createBoatCheckReport(
    {...ROVER, packType},
    {...EMPTY_STATUS, ...reading, findings: codes.map(code => ({code}))},
  );
}

it('is null while the parameters are unread', () => {
  expect(createReport(['parametersUnread'], VOLTAGE_ONLY)).toBeNull();
});

it('orders a missing pack type among the findings by severity', () => {
  const {problems} = createReport(
    ['linkFailsafeOff', 'frameNotBoat', 'packTypeUnknown'],
    VOLTAGE_ONLY,
  );
  expect(problems.map(({code}) => code)).toEqual([
    'linkFailsafeOff',
    'packTypeMissing',
    'frameNotBoat',
  ]);
});

it('blocks no trip for a wrong pack type when the boat counts its own percentage', () => {
  const {problems} = createReport([], WITH_PERCENTAGE, 'lithium6S');
  expect(problems).toMatchObject([
    {code: 'packTypeMismatch', blocks: 'nothing'},
  ]);
});

it("does not offer to write a wrong pack type's failsafe threshold", () => {
  const {correctableFindings} = createReport(
    ['frameNotBoat', 'batteryFailsafeOff'],
    WITH_PERCENTAGE,
    'lithium6S',
  );
  expect(correctableFindings).toEqual([{code: 'frameNotBoat'}]);
});
