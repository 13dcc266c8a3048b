/** Props for the month's grid. Phones move between days by touch or with a screen reader. */
export const arrowKeys: object = {};
