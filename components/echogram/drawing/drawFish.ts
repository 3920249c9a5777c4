import type {SkCanvas, SkPathBuilder} from '@shopify/react-native-skia';

import {areOverlapping, type Box, isClear} from '../../../models/labelLayout';
import type {FishTarget} from '../../../models/sonarFrame';
import type {DrawingScope} from './DrawingScope';
import {drawLabel} from './drawLabel';
import {getDrawnRange, getSceneX, getSceneY, type EchogramScene} from './scene';

const FISH_LENGTHS = {1: 16, 2: 23, 3: 31};
/** A fish is reported by several pings in a row; a report this close to an earlier one gets no icon. */
const CLEARANCE = {width: 30, height: 24};
const LABEL_GAP = 4;
/** Of the digits; the width allows for the scroll between two recordings. */
const LABEL_SIZE = {width: 36, height: 10};
/** A visible arch can end to the right of the view. */
const LOOK_AHEAD_PING_COUNT = 64;

interface FishMark {
  target: FishTarget;
  x: number;
  y: number;
}

/** A fish facing right, centred on (x, y). */
function addFish(
  builder: SkPathBuilder,
  x: number,
  y: number,
  length: number,
): void {
  const toX = (fraction: number): number => x + fraction * length;
  const toY = (fraction: number): number => y + fraction * length;
  builder
    .moveTo(toX(0.5), y)
    .cubicTo(
      toX(0.32),
      toY(-0.3),
      toX(-0.05),
      toY(-0.3),
      toX(-0.28),
      toY(-0.05),
    )
    .lineTo(toX(-0.5), toY(-0.21))
    .quadTo(toX(-0.41), y, toX(-0.5), toY(0.21))
    .lineTo(toX(-0.28), toY(0.05))
    .cubicTo(toX(-0.05), toY(0.26), toX(0.32), toY(0.26), toX(0.5), y)
    .close();
}

/** The sonar's own fish and the arches, in the order of their reports. */
function listMarks(scene: EchogramScene): FishMark[] {
  const {startIndex, endIndex} = getDrawnRange(scene);
  const marks: FishMark[] = [];
  const addMark = (target: FishTarget, index: number): void => {
    const y = getSceneY(scene, index, target.depthM);
    if (y !== null && index < endIndex) {
      marks.push({target, x: getSceneX(scene, index + 0.5), y});
    }
  };
  for (
    let index = startIndex;
    index < endIndex + LOOK_AHEAD_PING_COUNT;
    index++
  ) {
    const ping = scene.pings.get(index);
    ping?.fish.forEach(target => addMark(target, index));
    ping?.arches?.forEach(arch => addMark(arch, index - arch.delayPingCount));
  }
  return marks;
}

/** Looks only at earlier reports, so an icon stays as the picture scrolls. */
function isFirstReport(
  {x, y}: FishMark,
  index: number,
  marks: FishMark[],
): boolean {
  for (let earlier = index - 1; earlier >= 0; earlier--) {
    if (
      Math.abs(marks[earlier].x - x) <= CLEARANCE.width &&
      Math.abs(marks[earlier].y - y) < CLEARANCE.height
    ) {
      return false;
    }
  }
  return true;
}

function getIconBox({target, x, y}: FishMark): Box {
  const length = FISH_LENGTHS[target.size];
  return {x, y, width: length, height: length / 2};
}

/** Above the fish, or below it where the top edge or `obstacles` prevent that. Undefined if neither is free. */
function findLabelBox(mark: FishMark, obstacles: Box[]): Box | undefined {
  const {x, y, height} = getIconBox(mark);
  const offset = (height + LABEL_SIZE.height) / 2 + LABEL_GAP;
  return [y - offset, y + offset]
    .map(labelY => ({x, y: labelY, ...LABEL_SIZE}))
    .find(box => box.y >= box.height / 2 && isClear(box, obstacles));
}

export function drawFish(
  canvas: SkCanvas,
  scene: EchogramScene,
  scope: DrawingScope,
): void {
  const {showsFish, labels, readoutBoxes = []} = scene;
  if (!showsFish) {
    return;
  }
  const paints = scope.createMarkerPaints(scene.palette);
  const eyePaint = scope.createPaint({color: scene.palette.markerOutline});
  // An icon has the colour of the depth's digits, and would merge with them.
  const [depthBox] = readoutBoxes;
  const marks = listMarks(scene)
    .filter(isFirstReport)
    .filter(mark => !depthBox || !areOverlapping(getIconBox(mark), depthBox));
  const obstacles = [
    ...readoutBoxes,
    ...(labels?.listAxisBoxes(scene) ?? []),
    ...marks.map(getIconBox),
  ];
  for (const mark of marks) {
    const {target, x, y} = mark;
    const length = FISH_LENGTHS[target.size];
    const path = scope.createPath(builder => addFish(builder, x, y, length));
    paints.forEach(paint => canvas.drawPath(path, paint));
    canvas.drawCircle(
      x + 0.3 * length,
      y - 0.04 * length,
      0.045 * length,
      eyePaint,
    );
    const labelBox = findLabelBox(mark, obstacles);
    if (labels && labelBox) {
      obstacles.push(labelBox);
      const baselineY = labelBox.y + labelBox.height / 2;
      const label = labels.formatDepth(target.depthM + scene.transducerOffsetM);
      drawLabel(canvas, label, {x, y: baselineY}, labels.font, paints);
    }
  }
}
