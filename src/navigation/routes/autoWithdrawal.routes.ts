export const autoWithdrawalScreens = {};
