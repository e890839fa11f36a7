const STANDARD_ROOT_SIZE = 16;

const scale =
  parseFloat(getComputedStyle(document.documentElement).fontSize) /
  STANDARD_ROOT_SIZE;

export const textSize = points => points * scale;

export const useTextScale = () => scale;
