export const withdrawalsScreens = {};
