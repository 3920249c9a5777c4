export const ruler = {
  title: 'Ruler',
  measureFromHere: 'Measure from here',
  measureToSpot: 'Ruler and cross-section',
  hint: 'Drag B across the water, or tap where the line should end.',
  end: 'End {{letter}} of the ruler',
  cursor: 'Cursor on the ruler',
  cursorAt: 'Cursor {{length}}',
  swapEnds: 'Swap A and B',
  moveEnd: 'Move B to the crosshair',
  chart: 'Cross-section from A to B',
  unsurveyed: 'Not surveyed',
  estimatedDepth: 'About {{depth}}',
};
