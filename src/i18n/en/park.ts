export const park = {};
