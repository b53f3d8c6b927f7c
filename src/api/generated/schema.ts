// Generated from server/openapi.json by `npm run generate`.
export interface paths {
  '/health': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    /**
     * Get Health
     * @description Answers whenever the process runs. `codesEnabled` is false on a hub without SMTP.
     */
    get: operations['getHealth'];
    put?: never;
    post?: never;
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/ready': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    /**
     * Check Readiness
     * @description Answers 503 while the database is unreachable.
     */
    get: operations['checkReadiness'];
    put?: never;
    post?: never;
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/auth/signup': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    get?: never;
    put?: never;
    /** Sign Up */
    post: operations['signUp'];
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/auth/login': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    get?: never;
    put?: never;
    /** Log In */
    post: operations['logIn'];
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/auth/code/request': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    get?: never;
    put?: never;
    /**
     * Request Code
     * @description Emails a code. The reply, and its timing, are the same for an address without an account.
     */
    post: operations['requestCode'];
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/auth/code/verify': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    get?: never;
    put?: never;
    /** Verify Code */
    post: operations['verifyCode'];
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/auth/logout': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    get?: never;
    put?: never;
    /** Log Out */
    post: operations['logOut'];
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/account': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    /** Get Account */
    get: operations['getAccount'];
    put?: never;
    post?: never;
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/account/confirm': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    get?: never;
    put?: never;
    /**
     * Confirm Email
     * @description Takes a code from /auth/code/request.
     */
    post: operations['confirmEmail'];
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/account/password': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    get?: never;
    put?: never;
    /**
     * Change Password
     * @description Signs out every other device.
     */
    post: operations['changePassword'];
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/account/delete': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    get?: never;
    put?: never;
    /**
     * Delete Account
     * @description Removes all of the user's records.
     */
    post: operations['deleteAccount'];
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/devices': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    /** List Devices */
    get: operations['listDevices'];
    put?: never;
    post?: never;
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/devices/{deviceId}': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    get?: never;
    put?: never;
    post?: never;
    /**
     * Delete Device
     * @description Removes the device with its handoff and tabs, and signs it out.
     */
    delete: operations['deleteDevice'];
    options?: never;
    head?: never;
    /** Rename Device */
    patch: operations['renameDevice'];
    trace?: never;
  };
}
export type webhooks = Record<string, never>;
export interface components {
  schemas: {
    /** Account */
    Account: {
      /**
       * Id
       * Format: uuid
       */
      id: string;
      /** Email */
      email: string;
      /** Emailconfirmed */
      emailConfirmed: boolean;
      /** Haspassword */
      hasPassword: boolean;
      /**
       * Createdat
       * Format: date-time
       */
      createdAt: string;
    };
    /**
     * AccountSignInContract
     * @description Sent by the hub only.
     */
    AccountSignInContract: {
      payload: components['schemas']['SignInNotice'];
      result: components['schemas']['Empty'];
    };
    /**
     * Capability
     * @enum {string}
     */
    Capability: 'files' | 'screenView' | 'screenControl' | 'terminal' | 'agent';
    /** CodeRequest */
    CodeRequest: {
      /** Email */
      email: string;
    };
    /**
     * CodeVerification
     * @description An unconfirmed account is refused with `password_choice_required`, and the code stays valid.
     *
     *     Send it again with `password`, which changes nothing, or with `discardPassword`, which revokes
     *     the password and every other session.
     */
    CodeVerification: {
      /** Email */
      email: string;
      /** Code */
      code: string;
      /** Password */
      password?: string | null;
      /**
       * Discardpassword
       * @default false
       */
      discardPassword?: boolean;
      /** Devicename */
      deviceName?: string | null;
    };
    /** Device */
    Device: {
      /**
       * Id
       * Format: uuid
       */
      id: string;
      /**
       * Userid
       * Format: uuid
       */
      userId: string;
      /** Name */
      name: string;
      kind: components['schemas']['DeviceKind'];
      /** Platform */
      platform: string;
      /** Capabilities */
      capabilities: components['schemas']['Capability'][];
      /** Unavailablecapabilities */
      unavailableCapabilities: components['schemas']['UnavailableCapability'][];
      /** Online */
      online: boolean;
      /**
       * Lastseenat
       * Format: date-time
       */
      lastSeenAt: string;
      /**
       * Createdat
       * Format: date-time
       */
      createdAt: string;
    };
    /**
     * DeviceHeartbeatContract
     * @description Handled by the hub, without waiting for earlier events.
     */
    DeviceHeartbeatContract: {
      payload: components['schemas']['Empty'];
      result: components['schemas']['Empty'];
    };
    /**
     * DeviceKind
     * @enum {string}
     */
    DeviceKind: 'computer' | 'phone';
    /**
     * DeviceLeaveContract
     * @description Handled by the hub, in the order sent.
     */
    DeviceLeaveContract: {
      payload: components['schemas']['Empty'];
      result: components['schemas']['Empty'];
    };
    /** DevicePage */
    DevicePage: {
      /** Items */
      items: components['schemas']['Device'][];
      /** Nextcursor */
      nextCursor: string | null;
    };
    /**
     * DevicePingContract
     * @description Forwarded to the device `deviceId`, which acknowledges it.
     */
    DevicePingContract: {
      payload: components['schemas']['DeviceRequest'];
      result: components['schemas']['Empty'];
    };
    /**
     * DeviceRegisterContract
     * @description Handled by the hub, in the order sent.
     */
    DeviceRegisterContract: {
      payload: components['schemas']['DeviceRegistration'];
      result: components['schemas']['Device'];
    };
    /**
     * DeviceRegistration
     * @description Binds the session to a device, and makes this socket the one that serves it.
     *
     *     `deviceId` is the id from an earlier sign-in, if any. It and `name` count only in a session's
     *     first registration. `platform` is linux, macos, windows, ios or android.
     */
    DeviceRegistration: {
      /**
       * Deviceid
       * @default null
       */
      deviceId?: string | null;
      /** Name */
      name: string;
      kind: components['schemas']['DeviceKind'];
      /** Platform */
      platform: string;
      /** Capabilities */
      capabilities: components['schemas']['Capability'][];
      /**
       * Unavailablecapabilities
       * @default []
       */
      unavailableCapabilities?: components['schemas']['UnavailableCapability'][];
      /**
       * Reachable
       * @default true
       */
      reachable?: boolean;
    };
    /** DeviceRemoval */
    DeviceRemoval: {
      /**
       * Deviceid
       * Format: uuid
       */
      deviceId: string;
    };
    /**
     * DeviceRemoveContract
     * @description Sent by the hub only.
     */
    DeviceRemoveContract: {
      payload: components['schemas']['DeviceRemoval'];
      result: components['schemas']['Empty'];
    };
    /** DeviceRename */
    DeviceRename: {
      /** Name */
      name: string;
    };
    /**
     * DeviceRequest
     * @description A request for the device `deviceId`. The hub sets `origin`, whatever the sender put there.
     */
    DeviceRequest: {
      /**
       * Deviceid
       * Format: uuid
       */
      deviceId: string;
      /** @default null */
      origin?: components['schemas']['RequestOrigin'] | null;
    };
    /**
     * DeviceUpdateContract
     * @description Sent by the hub only.
     */
    DeviceUpdateContract: {
      payload: components['schemas']['Device'];
      result: components['schemas']['Empty'];
    };
    /** EmailConfirmation */
    EmailConfirmation: {
      /** Code */
      code: string;
    };
    /**
     * Empty
     * @description A payload or result without fields.
     */
    Empty: Record<string, unknown>;
    /** ErrorAcknowledgement */
    ErrorAcknowledgement: {
      /**
       * Ok
       * @constant
       */
      ok: false;
      error: components['schemas']['ErrorBody'];
    };
    /**
     * ErrorBody
     * @description A refusal. `code` is stable, and `message` is English text for a person.
     */
    ErrorBody: {
      /** Code */
      code: string;
      /** Message */
      message: string;
    };
    /**
     * Handshake
     * @description The `auth` object of the Socket.IO handshake.
     */
    Handshake: {
      /** Token */
      token: string;
      /**
       * Protocolversion
       * @default 1
       */
      protocolVersion?: number;
    };
    /** Health */
    Health: {
      /** Version */
      version: string;
      /** Protocolversion */
      protocolVersion: number;
      /** Signupenabled */
      signupEnabled: boolean;
      /** Codesenabled */
      codesEnabled: boolean;
    };
    /**
     * IdentityProof
     * @description The current password or an emailed code.
     */
    IdentityProof: {
      /** Password */
      password?: string | null;
      /** Code */
      code?: string | null;
    };
    /**
     * LoginRequest
     * @description `deviceName` is what the announcement of this sign-in calls the device.
     */
    LoginRequest: {
      /** Email */
      email: string;
      /** Password */
      password: string;
      /** Devicename */
      deviceName?: string | null;
    };
    /** PasswordChange */
    PasswordChange: {
      /** Password */
      password?: string | null;
      /** Code */
      code?: string | null;
      /** Newpassword */
      newPassword: string;
    };
    /** RequestOrigin */
    RequestOrigin: {
      /**
       * Deviceid
       * Format: uuid
       */
      deviceId: string;
      /** Name */
      name: string;
      kind: components['schemas']['DeviceKind'];
    };
    /**
     * SessionRevokeContract
     * @description Sent by the hub only.
     */
    SessionRevokeContract: {
      payload: components['schemas']['Empty'];
      result: components['schemas']['Empty'];
    };
    /** SignInNotice */
    SignInNotice: {
      /** Devicename */
      deviceName: string | null;
      /**
       * At
       * Format: date-time
       */
      at: string;
    };
    /** SignInResult */
    SignInResult: {
      /** Token */
      token: string;
      user: components['schemas']['Account'];
    };
    /** SignupRequest */
    SignupRequest: {
      /** Email */
      email: string;
      /** Password */
      password: string;
    };
    /**
     * SocketEvents
     * @description Each event's payload and acknowledged result.
     */
    SocketEvents: {
      'account:signIn': components['schemas']['AccountSignInContract'];
      'session:revoke': components['schemas']['SessionRevokeContract'];
      'device:ping': components['schemas']['DevicePingContract'];
      'device:update': components['schemas']['DeviceUpdateContract'];
      'device:remove': components['schemas']['DeviceRemoveContract'];
      'device:register': components['schemas']['DeviceRegisterContract'];
      'device:heartbeat': components['schemas']['DeviceHeartbeatContract'];
      'device:leave': components['schemas']['DeviceLeaveContract'];
      'stream:close': components['schemas']['StreamCloseContract'];
    };
    /**
     * StreamClose
     * @description Ends a stream. The hub's own reasons are `disconnected` and `overflow`.
     */
    StreamClose: {
      /**
       * Streamid
       * Format: uuid
       */
      streamId: string;
      /**
       * Reason
       * @default closed
       */
      reason?: string;
      /**
       * Message
       * @default null
       */
      message?: string | null;
    };
    /**
     * StreamCloseContract
     * @description Relayed to the other end of the stream. The hub acknowledges it.
     */
    StreamCloseContract: {
      payload: components['schemas']['StreamClose'];
      result: components['schemas']['Empty'];
    };
    /** SuccessAcknowledgement */
    SuccessAcknowledgement: {
      /**
       * Ok
       * @constant
       */
      ok: true;
      /** Result */
      result?: {
        [key: string]: unknown;
      };
    };
    /** UnavailableCapability */
    UnavailableCapability: {
      capability: components['schemas']['Capability'];
      /** Reason */
      reason: string;
    };
  };
  responses: never;
  parameters: never;
  requestBodies: never;
  headers: never;
  pathItems: never;
}
export type Account = components['schemas']['Account'];
export type AccountSignInContract =
  components['schemas']['AccountSignInContract'];
export type Capability = components['schemas']['Capability'];
export type CodeRequest = components['schemas']['CodeRequest'];
export type CodeVerification = components['schemas']['CodeVerification'];
export type Device = components['schemas']['Device'];
export type DeviceHeartbeatContract =
  components['schemas']['DeviceHeartbeatContract'];
export type DeviceKind = components['schemas']['DeviceKind'];
export type DeviceLeaveContract = components['schemas']['DeviceLeaveContract'];
export type DevicePage = components['schemas']['DevicePage'];
export type DevicePingContract = components['schemas']['DevicePingContract'];
export type DeviceRegisterContract =
  components['schemas']['DeviceRegisterContract'];
export type DeviceRegistration = components['schemas']['DeviceRegistration'];
export type DeviceRemoval = components['schemas']['DeviceRemoval'];
export type DeviceRemoveContract =
  components['schemas']['DeviceRemoveContract'];
export type DeviceRename = components['schemas']['DeviceRename'];
export type DeviceRequest = components['schemas']['DeviceRequest'];
export type DeviceUpdateContract =
  components['schemas']['DeviceUpdateContract'];
export type EmailConfirmation = components['schemas']['EmailConfirmation'];
export type Empty = components['schemas']['Empty'];
export type ErrorAcknowledgement =
  components['schemas']['ErrorAcknowledgement'];
export type ErrorBody = components['schemas']['ErrorBody'];
export type Handshake = components['schemas']['Handshake'];
export type Health = components['schemas']['Health'];
export type IdentityProof = components['schemas']['IdentityProof'];
export type LoginRequest = components['schemas']['LoginRequest'];
export type PasswordChange = components['schemas']['PasswordChange'];
export type RequestOrigin = components['schemas']['RequestOrigin'];
export type SessionRevokeContract =
  components['schemas']['SessionRevokeContract'];
export type SignInNotice = components['schemas']['SignInNotice'];
export type SignInResult = components['schemas']['SignInResult'];
export type SignupRequest = components['schemas']['SignupRequest'];
export type SocketEvents = components['schemas']['SocketEvents'];
export type StreamClose = components['schemas']['StreamClose'];
export type StreamCloseContract = components['schemas']['StreamCloseContract'];
export type SuccessAcknowledgement =
  components['schemas']['SuccessAcknowledgement'];
export type UnavailableCapability =
  components['schemas']['UnavailableCapability'];
export type $defs = Record<string, never>;
export interface operations {
  getHealth: {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    requestBody?: never;
    responses: {
      /** @description Successful Response */
      200: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['Health'];
        };
      };
      /** @description A refusal */
      default: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorBody'];
        };
      };
    };
  };
  checkReadiness: {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    requestBody?: never;
    responses: {
      /** @description Successful Response */
      204: {
        headers: {
          [name: string]: unknown;
        };
        content?: never;
      };
      /** @description A refusal */
      default: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorBody'];
        };
      };
    };
  };
  signUp: {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    requestBody: {
      content: {
        'application/json': components['schemas']['SignupRequest'];
      };
    };
    responses: {
      /** @description Successful Response */
      200: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['SignInResult'];
        };
      };
      /** @description A refusal */
      default: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorBody'];
        };
      };
    };
  };
  logIn: {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    requestBody: {
      content: {
        'application/json': components['schemas']['LoginRequest'];
      };
    };
    responses: {
      /** @description Successful Response */
      200: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['SignInResult'];
        };
      };
      /** @description A refusal */
      default: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorBody'];
        };
      };
    };
  };
  requestCode: {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    requestBody: {
      content: {
        'application/json': components['schemas']['CodeRequest'];
      };
    };
    responses: {
      /** @description Successful Response */
      204: {
        headers: {
          [name: string]: unknown;
        };
        content?: never;
      };
      /** @description A refusal */
      default: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorBody'];
        };
      };
    };
  };
  verifyCode: {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    requestBody: {
      content: {
        'application/json': components['schemas']['CodeVerification'];
      };
    };
    responses: {
      /** @description Successful Response */
      200: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['SignInResult'];
        };
      };
      /** @description A refusal */
      default: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorBody'];
        };
      };
    };
  };
  logOut: {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    requestBody?: never;
    responses: {
      /** @description Successful Response */
      204: {
        headers: {
          [name: string]: unknown;
        };
        content?: never;
      };
      /** @description A refusal */
      default: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorBody'];
        };
      };
    };
  };
  getAccount: {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    requestBody?: never;
    responses: {
      /** @description Successful Response */
      200: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['Account'];
        };
      };
      /** @description A refusal */
      default: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorBody'];
        };
      };
    };
  };
  confirmEmail: {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    requestBody: {
      content: {
        'application/json': components['schemas']['EmailConfirmation'];
      };
    };
    responses: {
      /** @description Successful Response */
      200: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['Account'];
        };
      };
      /** @description A refusal */
      default: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorBody'];
        };
      };
    };
  };
  changePassword: {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    requestBody: {
      content: {
        'application/json': components['schemas']['PasswordChange'];
      };
    };
    responses: {
      /** @description Successful Response */
      200: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['Account'];
        };
      };
      /** @description A refusal */
      default: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorBody'];
        };
      };
    };
  };
  deleteAccount: {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    requestBody: {
      content: {
        'application/json': components['schemas']['IdentityProof'];
      };
    };
    responses: {
      /** @description Successful Response */
      204: {
        headers: {
          [name: string]: unknown;
        };
        content?: never;
      };
      /** @description A refusal */
      default: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorBody'];
        };
      };
    };
  };
  listDevices: {
    parameters: {
      query?: {
        cursor?: string | null;
        limit?: number;
      };
      header?: never;
      path?: never;
      cookie?: never;
    };
    requestBody?: never;
    responses: {
      /** @description Successful Response */
      200: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['DevicePage'];
        };
      };
      /** @description A refusal */
      default: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorBody'];
        };
      };
    };
  };
  deleteDevice: {
    parameters: {
      query?: never;
      header?: never;
      path: {
        deviceId: string;
      };
      cookie?: never;
    };
    requestBody?: never;
    responses: {
      /** @description Successful Response */
      204: {
        headers: {
          [name: string]: unknown;
        };
        content?: never;
      };
      /** @description A refusal */
      default: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorBody'];
        };
      };
    };
  };
  renameDevice: {
    parameters: {
      query?: never;
      header?: never;
      path: {
        deviceId: string;
      };
      cookie?: never;
    };
    requestBody: {
      content: {
        'application/json': components['schemas']['DeviceRename'];
      };
    };
    responses: {
      /** @description Successful Response */
      200: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['Device'];
        };
      };
      /** @description A refusal */
      default: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorBody'];
        };
      };
    };
  };
}
