export const sticker = {};
