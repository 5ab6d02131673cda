export const cardsScreens = {};

export const cardsTab = {};
