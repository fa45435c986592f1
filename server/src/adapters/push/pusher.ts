import type { PushPlatform } from "@yearbook/common/schemas/broadcasts";

export interface Push {
  platform: PushPlatform;
  token: string;
  title: string;
  body: string;
  /** The page of the app that a tap opens. */
  path: string;
}

export interface Pusher {
  /** The platforms whose gateway the operator gave credentials for. */
  platforms: readonly PushPlatform[];
  /** Rejects when a later try may succeed. "dead" means that the token is gone for good. */
  send(push: Push): Promise<"sent" | "dead" | "undeliverable">;
  close(): Promise<void>;
}

/** One platform's gateway. */
export type Gateway = Pick<Pusher, "send" | "close">;

export const GATEWAY_TIMEOUT = 10_000;
