import type { Clock } from '../services/clock';

export const systemClock: Clock = { now: () => new Date() };
