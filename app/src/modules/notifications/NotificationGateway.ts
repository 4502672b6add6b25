export interface NotificationGateway {
  /** Asks for permission. Resolves to the device's token, or null if refused. */
  register(): Promise<string | null>;
  /** A notification replaces an earlier one with the same title. */
  show(title: string, body: string): Promise<void>;
}

/** With no push vendor the token addresses nothing; it records the consent. */
export const LOCAL_TOKEN = 'local';
