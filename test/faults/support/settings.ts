function readPositiveInteger(name, defaultValue) {
  const value = Number(process.env[name] ?? defaultValue);
  if (!Number.isSafeInteger(value) || value < 1) {
    throw new Error(`${name} (${process.env[name]}) must be a positive integer`);
  }
  return value;
}

export const SEED = readPositiveInteger('FAULT_SEED', 1);
export const RUN_COUNT = readPositiveInteger('FAULT_RUN_COUNT', 1);

/** One seed for each run, counting up from `SEED`. */
export const RUN_SEEDS = Array.from({ length: RUN_COUNT }, (_, runIndex) => SEED + runIndex);
