import {getOverlap} from '../../dev/preview/screenInsets';

const PORTRAIT = {width: 390, height: 844};
const LANDSCAPE = {width: 844, height: 390};

describe('getOverlap', () => {
  it('gives a full-screen frame the insets of the screen', () => {
    expect(getOverlap({x: 0, y: 0, ...PORTRAIT}, PORTRAIT)).toEqual({
      top: 59,
      right: 0,
      bottom: 34,
      left: 0,
    });
  });

  it('insets both sides in landscape', () => {
    expect(getOverlap({x: 0, y: 0, ...LANDSCAPE}, LANDSCAPE)).toMatchObject({
      top: 0,
      right: 59,
      left: 59,
    });
  });

  it('has no bottom inset for a frame that ends above the home bar', () => {
    const frame = {x: 0, y: 0, width: 390, height: 740};
    expect(getOverlap(frame, PORTRAIT)).toMatchObject({top: 59, bottom: 0});
  });
});
