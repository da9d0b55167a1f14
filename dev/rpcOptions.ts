import type { RpcSessionOptions } from 'capnweb';

/** A message holds a whole file in base64, such as a generated video. */
export const RPC_OPTIONS: RpcSessionOptions = { limits: { maxMessageSize: 500_000_000 } };
