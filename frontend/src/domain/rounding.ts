/** Rounds the decimal value half away from zero: 1.005 gives 1.01, although its binary value is below 1.005. */
export function roundHalfUp(value: number, decimalCount: number): number {
  const factor = 10 ** decimalCount;
  const scaledMagnitude = Number((Math.abs(value) * factor).toPrecision(14));
  return (Math.sign(value) * Math.round(scaledMagnitude)) / factor + 0;
}

/** Millimetre vertices give areas in steps of 0.5 mm², so this removes only floating-point error. */
export function removeFloatError(value: number): number {
  return Math.round(value * 1e7) / 1e7;
}
