/** The body of every REST error and failed acknowledgement. */
export interface ErrorBody {
  code: string;
  message: string;
}

/** A refusal by the hub or a device, or the local code `hub_unreachable`. */
export class HubError extends Error implements ErrorBody {
  constructor(
    readonly code: string,
    message: string,
  ) {
    super(message);
    this.name = 'HubError';
  }
}
