/** How a parent reaches whoever publishes the app. Each is absent if the build didn't set it. */
export interface Contact {
  email?: string;
  privacyPolicyUrl?: string;
  /** Hands the address to the browser or the mail app, and rejects if there is none. */
  open(url: string): Promise<unknown>;
}
