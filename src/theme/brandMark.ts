/** A back-and-forth mowing path that ends in a position dot, in a 100 × 100 box. */
export const BRAND_MARK = {
  path: 'M26 30 H64 a10 10 0 0 1 0 20 H36 a10 10 0 0 0 0 20 H54',
  strokeWidth: 7,
  dot: { cx: 70, cy: 70, r: 7.5 },
};
