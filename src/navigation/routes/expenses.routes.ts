export const expensesScreens = {};

export const expensesTab = {};
