import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { z } from 'zod';

export const serverClockSchema = z.object({
  /** The server's time minus the device's. */
  skewMs: z.number(),
  /** The company's offset from UTC. */
  utcOffsetMs: z.number(),
});
export type ServerClockState = z.infer<typeof serverClockSchema>;

// A smaller change is network latency, and would make countdowns jitter.
const SKEW_TOLERANCE_MS = 2000;

const initialState: ServerClockState = { skewMs: 0, utcOffsetMs: 0 };

export function measureServerClock(serverTime: string): ServerClockState {
  const serverTimeMs = Date.parse(serverTime);
  const wallClockMs = Date.parse(serverTime.replace(/[+-]\d\d:\d\d$/, 'Z'));
  return { skewMs: serverTimeMs - Date.now(), utcOffsetMs: wallClockMs - serverTimeMs };
}

export const serverClockSlice = createSlice({
  name: 'serverClock',
  initialState,
  reducers: {
    serverClockMeasured(state, { payload }: PayloadAction<ServerClockState>) {
      state.utcOffsetMs = payload.utcOffsetMs;
      if (Math.abs(payload.skewMs - state.skewMs) > SKEW_TOLERANCE_MS) state.skewMs = payload.skewMs;
    },
  },
});

export const { serverClockMeasured } = serverClockSlice.actions;
