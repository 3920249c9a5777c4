import {listAxisChips} from '../../../components/echogram/axisChips';
import {getEchogramLayout} from '../../../components/echogram/echogramLayout';
import {getDefaultSettings} from '../../../models/settings';
import {createTranslator} from '../../../translation';
import {Formatter} from '../../../translation/formatter';

const {t} = createTranslator(['en']);
const formatter = new Formatter(t, 'en', getDefaultSettings('DE'));

test.each([
  ['keeps a label beside the buttons', 220, [2, 4, 6]],
  ['leaves out a label under the buttons', 290, [2, 4]],
])('the axis %s', (_, buttonsEndX, expectedDepthsM) => {
  const scene = {
    layout: getEchogramLayout(296, 216, true, true),
    depthWindow: {topM: 0, bottomM: 8},
    isBottomLocked: false,
  };
  expect(
    listAxisChips(scene, formatter, buttonsEndX).map(({label}) =>
      parseFloat(label),
    ),
  ).toEqual(expectedDepthsM);
});
