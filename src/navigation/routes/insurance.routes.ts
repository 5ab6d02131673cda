export const insuranceScreens = {};
