export const casting = {
  rangeError: 'Enter a value from {{min}} to {{max}}.',
  settings: {
    distance: 'Distance',
    speed: 'Speed',
    wrapLength: 'Wrap length',
    wrapLengthField: 'Distance between the sticks ({{unit}})',
    wrapLengthHint: 'Usually one rod length: 12\u00A0ft, or 3.66\u00A0m.',
  },
};
