const COLORS = ['red', 'white', 'green', 'yellow'];
const PARTS = ['door', 'window', 'tower', 'wall', 'roof'];

/** 200 English words that pass the checks of `generate:narrations` at either length. */
export const SAMPLE_NARRATION = COLORS.flatMap((color) =>
  PARTS.map((part) => `This is some sample text that shows the ${color} ${part}.`),
).join(' ');
