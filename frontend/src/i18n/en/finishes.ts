export const finishes = {};
