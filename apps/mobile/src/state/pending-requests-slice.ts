import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { z } from 'zod';

/** An idempotent request whose outcome the user has not yet seen. It holds no request body, so it cannot be sent again. */
export const pendingRequestSchema = z.object({
  key: z.string(),
  userId: z.string(),
  path: z.string(),
  kind: z.enum(['sale', 'refund', 'change']),
  ticketId: z.string().optional(),
  sentAtMs: z.number(),
  /**
   * - sending: waiting for the response.
   * - checking: the response was lost, and the screen that sent it waits for the outcome.
   * - detached: no screen waits, because the app restarted or the user moved on.
   * - completed, aborted, unknown: the outcome of a detached request.
   */
  status: z.enum(['sending', 'checking', 'detached', 'completed', 'aborted', 'unknown']),
});
export type PendingRequest = z.infer<typeof pendingRequestSchema>;

const initialState: PendingRequest[] = [];

export const pendingRequestsSlice = createSlice({
  name: 'pendingRequests',
  initialState,
  reducers: {
    requestAdded: (state, { payload: request }: PayloadAction<PendingRequest>) => [...state, request],
    requestStatusChanged: (state, { payload }: PayloadAction<Pick<PendingRequest, 'key' | 'status'>>) =>
      state.map((request) => (request.key === payload.key ? { ...request, ...payload } : request)),
    requestRemoved: (state, { payload: key }: PayloadAction<string>) =>
      state.filter((request) => request.key !== key),
  },
});

export const { requestAdded, requestStatusChanged, requestRemoved } = pendingRequestsSlice.actions;
