import type { components } from './generated/schema';

export type Schemas = components['schemas'];
export type Device = Schemas['Device'];
export type Capability = Schemas['Capability'];

type SocketEvents = Schemas['SocketEvents'];

export type EventName = keyof SocketEvents;
export type EventPayload<Name extends EventName> =
  SocketEvents[Name]['payload'];
export type EventResult<Name extends EventName> = SocketEvents[Name] extends {
  result: infer Result;
}
  ? Result
  : unknown;
