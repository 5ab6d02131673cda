export const workScreens = {};

export const workTab = {};
