export const sonar = {};
