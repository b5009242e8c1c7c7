export type PushRegistration =
  | { status: 'granted'; pushToken: string }
  | { status: 'denied' }
  // The device has no push service, the build has no push credentials, or the push service is unreachable.
  | { status: 'unavailable' };

export interface Push {
  /**
   * Gets the push token, and asks for the permission at most once per launch. Never rejects.
   * Android shows `channelName` in the app's notification settings.
   */
  registerDevice(channelName: string): Promise<PushRegistration>;
  openSettings(): Promise<void>;
  /** Calls `listener` when a push arrives in the foreground. Returns a function that unsubscribes. */
  subscribeToArrivals(listener: () => void): () => void;
  /**
   * Calls `listener` with the data of each tapped push, starting with one that was tapped while nothing was
   * subscribed, such as the push that launched the app. Returns a function that unsubscribes.
   */
  subscribeToTaps(listener: (data: unknown) => void): () => void;
}
