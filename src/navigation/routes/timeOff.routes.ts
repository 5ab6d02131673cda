export const timeOffScreens = {};
