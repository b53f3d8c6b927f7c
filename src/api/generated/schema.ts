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
     * @description Removes the device with its handoff and tabs, and signs it out. Its active jobs fail.
     */
    delete: operations['deleteDevice'];
    options?: never;
    head?: never;
    /** Rename Device */
    patch: operations['renameDevice'];
    trace?: never;
  };
  '/files/download': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    /**
     * Download File
     * @description Streams the file of a `files:get` URL from its host. The ticket is its credential.
     */
    get: operations['downloadFile'];
    put?: never;
    post?: never;
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/files/upload': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    get?: never;
    /**
     * Upload File Segment
     * @description Appends the body to an upload that `files:put` began, and that holds `offset` bytes.
     */
    put: operations['uploadFileSegment'];
    post?: never;
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/jobs': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    /**
     * List Jobs
     * @description Lists the newest jobs first.
     */
    get: operations['listJobs'];
    put?: never;
    /**
     * Create Job
     * @description Queues a job. A computer that is offline starts it when it reconnects.
     */
    post: operations['createJob'];
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/jobs/{jobId}': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    /** Get Job */
    get: operations['getJob'];
    put?: never;
    post?: never;
    /**
     * Delete Job
     * @description Deletes a finished job with its steps and screenshots.
     */
    delete: operations['deleteJob'];
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/jobs/{jobId}/steps': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    /**
     * List Job Steps
     * @description Lists the newest steps first, or with `afterSeq` the steps after it, oldest first.
     */
    get: operations['listJobSteps'];
    put?: never;
    post?: never;
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/jobs/{jobId}/steps/{seq}/image': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    /** Get Job Step Image */
    get: operations['getJobStepImage'];
    put?: never;
    post?: never;
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/tabs': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    /**
     * List Tabs
     * @description Lists the tabs of all of the account's devices.
     */
    get: operations['listTabs'];
    /**
     * Replace Tabs
     * @description Replaces the tabs of the calling device.
     */
    put: operations['replaceTabs'];
    /**
     * Append Tab
     * @description Adds a tab for a device that cannot see its tabs close, and drops its oldest past 20.
     */
    post: operations['appendTab'];
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/tabs/{tabId}': {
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
     * Delete Tab
     * @description Removes a tab from the list. The page stays open on its device.
     */
    delete: operations['deleteTab'];
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/bookmarks': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    /**
     * List Bookmarks
     * @description Lists bookmarks, oldest first. An empty `folder` is the top level, and none means all.
     */
    get: operations['listBookmarks'];
    put?: never;
    /** Create Bookmark */
    post: operations['createBookmark'];
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/bookmarks/folders': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    /**
     * List Bookmark Folders
     * @description Lists the folders directly inside `parent`.
     */
    get: operations['listBookmarkFolders'];
    put?: never;
    post?: never;
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/bookmarks/import': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    get?: never;
    put?: never;
    /**
     * Import Bookmarks
     * @description Adds links in one transaction, and skips duplicates and URLs that are not http(s).
     */
    post: operations['importBookmarks'];
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/bookmarks/{bookmarkId}': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    get?: never;
    put?: never;
    post?: never;
    /** Delete Bookmark */
    delete: operations['deleteBookmark'];
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/history': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    /**
     * List History
     * @description Lists the latest visit to each URL, newest first.
     */
    get: operations['listHistory'];
    put?: never;
    /**
     * Upload History
     * @description Is safe to repeat. Visits from before the last clear are dropped, whoever queued them.
     */
    post: operations['uploadHistory'];
    /** Clear History */
    delete: operations['clearHistory'];
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/history/{itemId}': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    get?: never;
    put?: never;
    post?: never;
    /** Delete History Item */
    delete: operations['deleteHistoryItem'];
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/handoffs': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    /**
     * List Handoffs
     * @description Lists each device's last open item, newest first.
     */
    get: operations['listHandoffs'];
    put?: never;
    /**
     * Report Handoff
     * @description Replaces the calling device's item, and pushes handoff:update.
     */
    post: operations['reportHandoff'];
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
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
     * AgentJob
     * @description A snapshot. Of two snapshots of one job, the one with the higher `revision` is current.
     */
    AgentJob: {
      /**
       * Id
       * Format: uuid
       */
      id: string;
      /** Revision */
      revision: number;
      /**
       * Userid
       * Format: uuid
       */
      userId: string;
      /**
       * Deviceid
       * @description Null once the computer has been removed.
       */
      deviceId: string | null;
      /**
       * Devicename
       * @description The computer's name when the job was created.
       */
      deviceName: string;
      /** Title */
      title: string;
      /** Instruction */
      instruction: string;
      /** Workdir */
      workDir: string | null;
      /** Modelname */
      modelName: string | null;
      state: components['schemas']['JobState'];
      prompt: components['schemas']['JobPrompt'] | null;
      /** @description The user's latest decision. */
      reply: components['schemas']['JobReply'] | null;
      /** Allowseverything */
      allowsEverything: boolean;
      /**
       * Followups
       * @description Those that the model has not seen yet.
       */
      followUps: components['schemas']['JobFollowUp'][];
      failure: components['schemas']['JobFailure'] | null;
      /**
       * Createdat
       * Format: date-time
       */
      createdAt: string;
      /** Finishedat */
      finishedAt: string | null;
    };
    /** AgentJobPage */
    AgentJobPage: {
      /** Items */
      items: components['schemas']['AgentJob'][];
      /** Nextcursor */
      nextCursor: string | null;
    };
    /**
     * AgentStep
     * @description Output and screenshot steps belong to the latest action step before them.
     */
    AgentStep: {
      /**
       * Id
       * Format: uuid
       */
      id: string;
      /**
       * Jobid
       * Format: uuid
       */
      jobId: string;
      /** Seq */
      seq: number;
      kind: components['schemas']['JobStepKind'];
      /** Text */
      text: string;
      /**
       * At
       * Format: date-time
       */
      at: string;
      tool?: components['schemas']['JobTool'] | null;
      /** Diff */
      diff?: string | null;
      clickTarget?: components['schemas']['JobClickTarget'] | null;
      /** @description Set on an action's last output step. */
      outcome?: components['schemas']['JobOutcome'] | null;
      /** Durationms */
      durationMs?: number | null;
      /**
       * Followupid
       * @description Set on a message that the user wrote.
       */
      followUpId?: string | null;
      /**
       * Imageref
       * @description The screenshot's hub path.
       */
      imageRef?: string | null;
      /** Imageaspectratio */
      imageAspectRatio?: number | null;
    };
    /** AgentStepPage */
    AgentStepPage: {
      /** Items */
      items: components['schemas']['AgentStep'][];
      /** Nextcursor */
      nextCursor: string | null;
    };
    /** Bookmark */
    Bookmark: {
      /**
       * Id
       * Format: uuid
       */
      id: string;
      /** Title */
      title: string;
      /** Url */
      url: string;
      /** Folder */
      folder: string | null;
      /**
       * Importedat
       * Format: date-time
       */
      importedAt: string;
    };
    /** BookmarkFolder */
    BookmarkFolder: {
      /** Path */
      path: string;
      /** Name */
      name: string;
    };
    /** BookmarkFolderPage */
    BookmarkFolderPage: {
      /** Items */
      items: components['schemas']['BookmarkFolder'][];
      /** Nextcursor */
      nextCursor: string | null;
    };
    /** BookmarkImportResult */
    BookmarkImportResult: {
      /** Addedcount */
      addedCount: number;
      /** Skippedcount */
      skippedCount: number;
    };
    /**
     * BookmarkInput
     * @description `folder` is a path whose names are separated by " / ".
     */
    BookmarkInput: {
      /** Url */
      url: string;
      /**
       * Title
       * @default
       */
      title?: string;
      /** Folder */
      folder?: string | null;
    };
    /** BookmarkPage */
    BookmarkPage: {
      /** Items */
      items: components['schemas']['Bookmark'][];
      /** Nextcursor */
      nextCursor: string | null;
    };
    /** BrowserTab */
    BrowserTab: {
      /**
       * Id
       * Format: uuid
       */
      id: string;
      /**
       * Deviceid
       * Format: uuid
       */
      deviceId: string;
      /** Url */
      url: string;
      /** Title */
      title: string;
      /** Order */
      order: number;
      /**
       * Updatedat
       * Format: date-time
       */
      updatedAt: string;
    };
    /** BrowserTabPage */
    BrowserTabPage: {
      /** Items */
      items: components['schemas']['BrowserTab'][];
      /** Nextcursor */
      nextCursor: string | null;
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
    /** FileBreadcrumb */
    FileBreadcrumb: {
      /** Name */
      name: string;
      /** Path */
      path: string;
    };
    /** FileChunk */
    FileChunk: {
      /**
       * Data
       * Format: binary
       * @description Shorter than `length` only at the end of the file.
       */
      data: ArrayBuffer;
    };
    /** FileDownload */
    FileDownload: {
      entry: components['schemas']['FileEntry'];
      /**
       * Version
       * @description Changes whenever the content may have changed.
       */
      version: string;
      /**
       * Downloadid
       * Format: uuid
       */
      downloadId: string;
      /**
       * Url
       * @description To be appended to the hub's URL.
       */
      url: string;
      /**
       * Expiresat
       * Format: date-time
       */
      expiresAt: string;
    };
    /** FileDownloadProgress */
    FileDownloadProgress: {
      /**
       * Downloadid
       * Format: uuid
       */
      downloadId: string;
      /**
       * Offset
       * @description Every byte before it has been received.
       */
      offset: number;
    };
    /** FileEntry */
    FileEntry: {
      /**
       * Deviceid
       * Format: uuid
       */
      deviceId: string;
      /** Path */
      path: string;
      /** Name */
      name: string;
      /** Isdir */
      isDir: boolean;
      /**
       * Size
       * @description For a volume its capacity, for other directories 0.
       */
      size: number;
      /** Modifiedat */
      modifiedAt: string | null;
      /** Mime */
      mime: string;
      /**
       * Islink
       * @default false
       */
      isLink?: boolean;
      /**
       * Isbroken
       * @description A link without a target, or a lost grant.
       * @default false
       */
      isBroken?: boolean;
      /**
       * Isspecial
       * @description A FIFO, socket or device, which can't be read.
       * @default false
       */
      isSpecial?: boolean;
      /**
       * Rootkind
       * @description Set in the list of roots only.
       * @default null
       */
      rootKind?:
        | (
            | 'home'
            | 'desktop'
            | 'documents'
            | 'downloads'
            | 'pictures'
            | 'music'
            | 'videos'
            | 'volume'
            | 'appDirectory'
            | 'sharedDirectory'
          )
        | null;
      /**
       * Freesize
       * @description Set for volumes only.
       * @default null
       */
      freeSize?: number | null;
    };
    /** FileListRequest */
    FileListRequest: {
      /**
       * Deviceid
       * Format: uuid
       */
      deviceId: string;
      /** @default null */
      origin?: components['schemas']['RequestOrigin'] | null;
      /**
       * Path
       * @description Omitted to list the device's roots.
       * @default null
       */
      path?: string | null;
      /**
       * Basepath
       * @description Where a relative `path` starts.
       * @default null
       */
      basePath?: string | null;
      /**
       * Cursor
       * @default null
       */
      cursor?: string | null;
      /**
       * Limit
       * @default 200
       */
      limit?: number;
      /**
       * Sortkey
       * @default name
       * @enum {string}
       */
      sortKey?: 'name' | 'size' | 'modifiedAt';
      /**
       * Descending
       * @default false
       */
      descending?: boolean;
      /**
       * Query
       * @description Keeps the names that contain it.
       * @default
       */
      query?: string;
      /**
       * Includehidden
       * @default false
       */
      includeHidden?: boolean;
      /**
       * Directoriesonly
       * @default false
       */
      directoriesOnly?: boolean;
    };
    /** FilePage */
    FilePage: {
      /** @description What `path` names. A file has no items. */
      entry: components['schemas']['FileEntry'] | null;
      /**
       * Breadcrumbs
       * @description The directories from a root down to `entry`'s directory.
       */
      breadcrumbs: components['schemas']['FileBreadcrumb'][];
      /**
       * Items
       * @description Directories first.
       */
      items: components['schemas']['FileEntry'][];
      /** Nextcursor */
      nextCursor: string | null;
      /** Totalcount */
      totalCount: number;
    };
    /** FileReadRequest */
    FileReadRequest: {
      /**
       * Deviceid
       * Format: uuid
       */
      deviceId: string;
      /** @default null */
      origin?: components['schemas']['RequestOrigin'] | null;
      /** Path */
      path: string;
      /**
       * Version
       * @description Another version is `file_changed`.
       * @default null
       */
      version?: string | null;
      /** Offset */
      offset: number;
      /** Length */
      length: number;
    };
    /** FileRequest */
    FileRequest: {
      /**
       * Deviceid
       * Format: uuid
       */
      deviceId: string;
      /** @default null */
      origin?: components['schemas']['RequestOrigin'] | null;
      /** Path */
      path: string;
    };
    /** FileStatus */
    FileStatus: {
      entry: components['schemas']['FileEntry'];
      /**
       * Version
       * @description Changes whenever the content may have changed.
       */
      version: string;
    };
    /** FileUploadReference */
    FileUploadReference: {
      /**
       * Deviceid
       * Format: uuid
       */
      deviceId: string;
      /** @default null */
      origin?: components['schemas']['RequestOrigin'] | null;
      /**
       * Uploadid
       * Format: uuid
       * @description Chosen by the sender, and kept when it resumes.
       */
      uploadId: string;
      /** Directory */
      directory: string;
    };
    /** FileUploadRequest */
    FileUploadRequest: {
      /**
       * Deviceid
       * Format: uuid
       */
      deviceId: string;
      /** @default null */
      origin?: components['schemas']['RequestOrigin'] | null;
      /**
       * Uploadid
       * Format: uuid
       * @description Chosen by the sender, and kept when it resumes.
       */
      uploadId: string;
      /** Directory */
      directory: string;
      /** Name */
      name: string;
      /** Size */
      size: number;
    };
    /** FileUploadStatus */
    FileUploadStatus: {
      /**
       * Offset
       * @description How many bytes the host has stored.
       */
      offset: number;
    };
    /** FileWriteRequest */
    FileWriteRequest: {
      /**
       * Deviceid
       * Format: uuid
       */
      deviceId: string;
      /** @default null */
      origin?: components['schemas']['RequestOrigin'] | null;
      /**
       * Uploadid
       * Format: uuid
       * @description Chosen by the sender, and kept when it resumes.
       */
      uploadId: string;
      /** Directory */
      directory: string;
      /** Offset */
      offset: number;
      /**
       * Data
       * Format: binary
       */
      data: ArrayBuffer;
    };
    /**
     * FilesCommitContract
     * @description Forwarded to the device `deviceId`, which acknowledges it.
     */
    FilesCommitContract: {
      payload: components['schemas']['FileUploadRequest'];
      result: components['schemas']['FileEntry'];
    };
    /**
     * FilesDiscardContract
     * @description Forwarded to the device `deviceId`, which acknowledges it.
     */
    FilesDiscardContract: {
      payload: components['schemas']['FileUploadReference'];
      result: components['schemas']['Empty'];
    };
    /**
     * FilesGetContract
     * @description Handled by the hub, without waiting for earlier events.
     */
    FilesGetContract: {
      payload: components['schemas']['FileRequest'];
      result: components['schemas']['FileDownload'];
    };
    /**
     * FilesListContract
     * @description Forwarded to the device `deviceId`, which acknowledges it.
     */
    FilesListContract: {
      payload: components['schemas']['FileListRequest'];
      result: components['schemas']['FilePage'];
    };
    /**
     * FilesProgressContract
     * @description Handled by the hub, without waiting for earlier events.
     */
    FilesProgressContract: {
      payload: components['schemas']['FileDownloadProgress'];
      result: components['schemas']['Empty'];
    };
    /**
     * FilesPutContract
     * @description Forwarded to the device `deviceId`, which acknowledges it.
     */
    FilesPutContract: {
      payload: components['schemas']['FileUploadRequest'];
      result: components['schemas']['FileUploadStatus'];
    };
    /**
     * FilesReadContract
     * @description Forwarded to the device `deviceId`, which acknowledges it.
     */
    FilesReadContract: {
      payload: components['schemas']['FileReadRequest'];
      result: components['schemas']['FileChunk'];
    };
    /**
     * FilesStatContract
     * @description Sent by the hub only.
     */
    FilesStatContract: {
      payload: components['schemas']['FileRequest'];
      result: components['schemas']['FileStatus'];
    };
    /**
     * FilesWriteContract
     * @description Sent by the hub only.
     */
    FilesWriteContract: {
      payload: components['schemas']['FileWriteRequest'];
      result: components['schemas']['FileUploadStatus'];
    };
    /** Handoff */
    Handoff: {
      /**
       * Fromdeviceid
       * Format: uuid
       */
      fromDeviceId: string;
      kind: components['schemas']['HandoffKind'];
      /** Ref */
      ref: string;
      /** Title */
      title: string;
      /** Deviceid */
      deviceId: string | null;
      /**
       * Updatedat
       * Format: date-time
       */
      updatedAt: string;
    };
    /**
     * HandoffKind
     * @enum {string}
     */
    HandoffKind: 'url' | 'file' | 'terminal' | 'job';
    /** HandoffPage */
    HandoffPage: {
      /** Items */
      items: components['schemas']['Handoff'][];
      /** Nextcursor */
      nextCursor: string | null;
    };
    /**
     * HandoffReport
     * @description A device's last open item.
     *
     *     `ref` is the URL, the path, the terminal's id or the job's id. `deviceId` is the device that
     *     holds a file or a terminal. Each opening of an item has a new `reportId`: a report that repeats
     *     it updates the title but not `updatedAt`, so that a dismissed item stays dismissed.
     */
    HandoffReport: {
      /**
       * Reportid
       * Format: uuid
       */
      reportId: string;
      kind: components['schemas']['HandoffKind'];
      /** Ref */
      ref: string;
      /**
       * Title
       * @default
       */
      title?: string;
      /** Deviceid */
      deviceId?: string | null;
    };
    /**
     * HandoffUpdateContract
     * @description Sent by the hub only.
     */
    HandoffUpdateContract: {
      payload: components['schemas']['Handoff'];
      result: components['schemas']['Empty'];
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
    /** HistoryItem */
    HistoryItem: {
      /**
       * Id
       * Format: uuid
       */
      id: string;
      /** Url */
      url: string;
      /** Title */
      title: string;
      /**
       * Visitedat
       * Format: date-time
       */
      visitedAt: string;
    };
    /** HistoryPage */
    HistoryPage: {
      /** Items */
      items: components['schemas']['HistoryItem'][];
      /** Nextcursor */
      nextCursor: string | null;
    };
    /** HistoryUpload */
    HistoryUpload: {
      /** Visits */
      visits: components['schemas']['HistoryVisit'][];
    };
    /** HistoryVisit */
    HistoryVisit: {
      /** Url */
      url: string;
      /**
       * Title
       * @default
       */
      title?: string;
      /**
       * Visitedat
       * Format: date-time
       */
      visitedAt: string;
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
     * ImportedLink
     * @description A link of a bookmarks file, as the file has it.
     */
    ImportedLink: {
      /** Url */
      url: string;
      /**
       * Title
       * @default
       */
      title?: string;
      /** Folder */
      folder?: string | null;
    };
    /**
     * JobAction
     * @enum {string}
     */
    JobAction: 'pause' | 'resume' | 'cancel' | 'followup' | 'reply';
    /** JobClaim */
    JobClaim: {
      /**
       * Jobid
       * Format: uuid
       */
      jobId: string;
      /**
       * Runnerid
       * Format: uuid
       */
      runnerId: string;
      /** Modelname */
      modelName: string | null;
    };
    /**
     * JobClaimContract
     * @description Handled by the hub, in the order sent.
     */
    JobClaimContract: {
      payload: components['schemas']['JobClaim'];
      result: components['schemas']['AgentJob'];
    };
    /**
     * JobClickTarget
     * @description A point of the job's latest screenshot, as fractions of its width and height.
     */
    JobClickTarget: {
      /** X */
      x: number;
      /** Y */
      y: number;
    };
    /** JobControl */
    JobControl: {
      /**
       * Jobid
       * Format: uuid
       */
      jobId: string;
      action: components['schemas']['JobAction'];
      /** @default null */
      followUp?: components['schemas']['JobFollowUp'] | null;
      /** @default null */
      reply?: components['schemas']['JobReply'] | null;
    };
    /**
     * JobControlContract
     * @description Handled by the hub, in the order sent.
     */
    JobControlContract: {
      payload: components['schemas']['JobControl'];
      result: components['schemas']['AgentJob'];
    };
    /** JobCreation */
    JobCreation: {
      /**
       * Requestid
       * Format: uuid
       * @description Repeating it returns the job that it first created.
       */
      requestId?: string;
      /**
       * Deviceid
       * Format: uuid
       */
      deviceId: string;
      /** Instruction */
      instruction: string;
      /** Workdir */
      workDir?: string | null;
    };
    /**
     * JobDecision
     * @enum {string}
     */
    JobDecision: 'allow' | 'allow_everything' | 'deny';
    /**
     * JobFailContract
     * @description Handled by the hub, in the order sent.
     */
    JobFailContract: {
      payload: components['schemas']['JobFailureReport'];
      result: components['schemas']['AgentJob'];
    };
    /** JobFailure */
    JobFailure: {
      code: components['schemas']['JobFailureCode'];
      /**
       * Detail
       * @default
       */
      detail?: string;
    };
    /**
     * JobFailureCode
     * @enum {string}
     */
    JobFailureCode:
      | 'model_error'
      | 'step_limit'
      | 'work_dir_missing'
      | 'agent_unavailable'
      | 'client_restarted'
      | 'device_removed'
      | 'hub_refused'
      | 'internal_error';
    /** JobFailureReport */
    JobFailureReport: {
      /**
       * Jobid
       * Format: uuid
       */
      jobId: string;
      failure: components['schemas']['JobFailure'];
    };
    /**
     * JobFollowUp
     * @description The sender picks `id`, and repeats it when it retries.
     */
    JobFollowUp: {
      /**
       * Id
       * Format: uuid
       */
      id: string;
      /** Text */
      text: string;
    };
    /**
     * JobOutcome
     * @enum {string}
     */
    JobOutcome: 'succeeded' | 'failed' | 'denied';
    /**
     * JobPrompt
     * @description What the job waits for. The action step `seq` holds the command, diff or question.
     */
    JobPrompt: {
      kind: components['schemas']['JobPromptKind'];
      /** Seq */
      seq: number;
    };
    /**
     * JobPromptContract
     * @description Handled by the hub, in the order sent.
     */
    JobPromptContract: {
      payload: components['schemas']['JobPromptReport'];
      result: components['schemas']['AgentJob'];
    };
    /**
     * JobPromptKind
     * @enum {string}
     */
    JobPromptKind: 'approval' | 'question';
    /** JobPromptReport */
    JobPromptReport: {
      /**
       * Jobid
       * Format: uuid
       */
      jobId: string;
      prompt: components['schemas']['JobPrompt'];
    };
    /** JobReference */
    JobReference: {
      /**
       * Jobid
       * Format: uuid
       */
      jobId: string;
    };
    /**
     * JobRemoveContract
     * @description Sent by the hub only.
     */
    JobRemoveContract: {
      payload: components['schemas']['JobReference'];
      result: components['schemas']['Empty'];
    };
    /** JobReply */
    JobReply: {
      /** Promptseq */
      promptSeq: number;
      decision: components['schemas']['JobDecision'];
      /**
       * Reason
       * @default
       */
      reason?: string;
    };
    /**
     * JobState
     * @enum {string}
     */
    JobState:
      | 'queued'
      | 'running'
      | 'paused'
      | 'awaiting_input'
      | 'succeeded'
      | 'failed'
      | 'cancelled';
    /**
     * JobStepContract
     * @description Handled by the hub, in the order sent.
     */
    JobStepContract: {
      payload: components['schemas']['JobStepEvent'];
      result: components['schemas']['Empty'];
    };
    /**
     * JobStepEvent
     * @description The computer attaches a screenshot's JPEG. The hub passes on `imageRef` in its place.
     */
    JobStepEvent: {
      /**
       * Id
       * Format: uuid
       */
      id: string;
      /**
       * Jobid
       * Format: uuid
       */
      jobId: string;
      /** Seq */
      seq: number;
      kind: components['schemas']['JobStepKind'];
      /** Text */
      text: string;
      /**
       * At
       * Format: date-time
       */
      at: string;
      /** @default null */
      tool?: components['schemas']['JobTool'] | null;
      /**
       * Diff
       * @default null
       */
      diff?: string | null;
      /** @default null */
      clickTarget?: components['schemas']['JobClickTarget'] | null;
      /**
       * @description Set on an action's last output step.
       * @default null
       */
      outcome?: components['schemas']['JobOutcome'] | null;
      /**
       * Durationms
       * @default null
       */
      durationMs?: number | null;
      /**
       * Followupid
       * @description Set on a message that the user wrote.
       * @default null
       */
      followUpId?: string | null;
      /**
       * Imageref
       * @description The screenshot's hub path.
       * @default null
       */
      imageRef?: string | null;
      /**
       * Imageaspectratio
       * @default null
       */
      imageAspectRatio?: number | null;
      /**
       * Image
       * @default null
       */
      image?: ArrayBuffer | null;
    };
    /**
     * JobStepKind
     * @enum {string}
     */
    JobStepKind: 'thought' | 'action' | 'output' | 'screenshot' | 'message';
    /**
     * JobSucceedContract
     * @description Handled by the hub, in the order sent.
     */
    JobSucceedContract: {
      payload: components['schemas']['JobReference'];
      result: components['schemas']['AgentJob'];
    };
    /**
     * JobSync
     * @description `runnerId` is new each time that the desktop client starts.
     */
    JobSync: {
      /**
       * Runnerid
       * Format: uuid
       */
      runnerId: string;
    };
    /**
     * JobSyncContract
     * @description Handled by the hub, in the order sent.
     */
    JobSyncContract: {
      payload: components['schemas']['JobSync'];
      result: components['schemas']['JobSyncResult'];
    };
    /** JobSyncResult */
    JobSyncResult: {
      /** Activejobs */
      activeJobs: components['schemas']['AgentJob'][];
      /** Interruptedjobids */
      interruptedJobIds: string[];
    };
    /**
     * JobTool
     * @enum {string}
     */
    JobTool:
      | 'list_directory'
      | 'read_file'
      | 'search_files'
      | 'write_file'
      | 'edit_file'
      | 'run_command'
      | 'take_screenshot'
      | 'click'
      | 'type_text'
      | 'press_keys'
      | 'ask_user';
    /**
     * JobUpdateContract
     * @description Sent by the hub only.
     */
    JobUpdateContract: {
      payload: components['schemas']['AgentJob'];
      result: components['schemas']['Empty'];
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
     * ScreenAck
     * @description Returns the credit of all frames up to `sequence`, after they were drawn or refused.
     */
    ScreenAck: {
      /**
       * Streamid
       * Format: uuid
       */
      streamId: string;
      /** Sequence */
      sequence: number;
    };
    /**
     * ScreenAckContract
     * @description Relayed to the other end of the stream. The hub acknowledges it.
     */
    ScreenAckContract: {
      payload: components['schemas']['ScreenAck'];
      result: components['schemas']['Empty'];
    };
    /**
     * ScreenButton
     * @enum {string}
     */
    ScreenButton: 'left' | 'middle' | 'right';
    /**
     * ScreenButtonAction
     * @description Moves the pointer, then operates a button. Two presses in a row are a double click.
     *
     *     `modifiers` are held for a `press`, or from a `down` until that button's `up`.
     */
    ScreenButtonAction: {
      /**
       * Type
       * @constant
       */
      type: 'button';
      /** X */
      x: number;
      /** Y */
      y: number;
      button: components['schemas']['ScreenButton'];
      state: components['schemas']['ScreenPressState'];
      /**
       * Modifiers
       * @default []
       */
      modifiers?: components['schemas']['ScreenModifier'][];
    };
    /**
     * ScreenCapture
     * @description `data` is a JPEG at the display's full resolution, unless that would exceed 3 MB.
     */
    ScreenCapture: {
      /**
       * Data
       * Format: binary
       */
      data: ArrayBuffer;
    };
    /**
     * ScreenCaptureContract
     * @description Relayed to the other end of the stream, which acknowledges it.
     */
    ScreenCaptureContract: {
      payload: components['schemas']['ScreenCaptureRequest'];
      result: components['schemas']['ScreenCapture'];
    };
    /**
     * ScreenCaptureRequest
     * @description Asks for a screenshot of the streamed display.
     */
    ScreenCaptureRequest: {
      /**
       * Streamid
       * Format: uuid
       */
      streamId: string;
    };
    /**
     * ScreenClipboard
     * @description `text` is empty when the clipboard holds no text.
     */
    ScreenClipboard: {
      /** Text */
      text: string;
    };
    /**
     * ScreenClipboardRequest
     * @description Asks for the host's clipboard text. Text over the limit gives `limit_exceeded`.
     */
    ScreenClipboardRequest: {
      /**
       * Streamid
       * Format: uuid
       */
      streamId: string;
    };
    /**
     * ScreenClipboardWrite
     * @description Replaces the host's clipboard.
     */
    ScreenClipboardWrite: {
      /**
       * Streamid
       * Format: uuid
       */
      streamId: string;
      /** Text */
      text: string;
    };
    /**
     * ScreenConfiguration
     * @description Replaces the viewport, the quality and the display that `ScreenOpen` set.
     */
    ScreenConfiguration: {
      /**
       * Streamid
       * Format: uuid
       */
      streamId: string;
      viewport: components['schemas']['ScreenViewport'];
      quality: components['schemas']['ScreenQuality'];
      /** Displayid */
      displayId: string;
    };
    /**
     * ScreenConfigureContract
     * @description Relayed to the other end of the stream. The hub acknowledges it.
     */
    ScreenConfigureContract: {
      payload: components['schemas']['ScreenConfiguration'];
      result: components['schemas']['Empty'];
    };
    /**
     * ScreenDisplay
     * @description A monitor. `width` and `height` are in display pixels.
     */
    ScreenDisplay: {
      /** Id */
      id: string;
      /** Name */
      name: string;
      /** Width */
      width: number;
      /** Height */
      height: number;
      /** Isprimary */
      isPrimary: boolean;
    };
    /**
     * ScreenDisplayList
     * @description The host's displays, sent when they change. Frames name the display that is streamed.
     */
    ScreenDisplayList: {
      /**
       * Streamid
       * Format: uuid
       */
      streamId: string;
      /** Displays */
      displays: components['schemas']['ScreenDisplay'][];
    };
    /**
     * ScreenDisplaysContract
     * @description Relayed to the other end of the stream. The hub acknowledges it.
     */
    ScreenDisplaysContract: {
      payload: components['schemas']['ScreenDisplayList'];
      result: components['schemas']['Empty'];
    };
    /**
     * ScreenFailure
     * @description Why the host cannot go on, such as `capture_failed`. `stream:close` follows.
     */
    ScreenFailure: {
      /**
       * Streamid
       * Format: uuid
       */
      streamId: string;
      /** Code */
      code: string;
      /** Message */
      message: string;
    };
    /**
     * ScreenFailureContract
     * @description Relayed to the other end of the stream. The hub acknowledges it.
     */
    ScreenFailureContract: {
      payload: components['schemas']['ScreenFailure'];
      result: components['schemas']['Empty'];
    };
    /**
     * ScreenFrame
     * @description The next picture of a display of `width` x `height` display pixels.
     *
     *     `images` are the new images. `data` is their JPEGs joined in the same order, and is empty when
     *     a frame only moves or removes images.
     *
     *     `layers` is the complete scene, bottom to top, and covers the whole display. It refers to new
     *     images and to images of the previous frame's scene; an image that it omits is gone for good.
     *     One image can be in several layers, and all `imageIds` together have at most 48 entries.
     *     Without `layers`, the scene is just `images`, in order: a whole picture is one image.
     *
     *     `sequence` counts from 1 in each stream. `inputSequence` is the last input that the host had
     *     applied when it captured the picture. `latencyMs` is the host's recent measurement from
     *     sending a frame to its acknowledgement.
     */
    ScreenFrame: {
      /**
       * Streamid
       * Format: uuid
       */
      streamId: string;
      /** Sequence */
      sequence: number;
      /** Displayid */
      displayId: string;
      /** Width */
      width: number;
      /** Height */
      height: number;
      /** Images */
      images: components['schemas']['ScreenImage'][];
      /**
       * Data
       * Format: binary
       */
      data: ArrayBuffer;
      /**
       * Layers
       * @default null
       */
      layers?: components['schemas']['ScreenLayer'][] | null;
      /**
       * Inputsequence
       * @default 0
       */
      inputSequence?: number;
      /**
       * Latencyms
       * @default null
       */
      latencyMs?: number | null;
    };
    /**
     * ScreenFrameContract
     * @description Relayed to the other end of the stream. The hub acknowledges it.
     */
    ScreenFrameContract: {
      payload: components['schemas']['ScreenFrame'];
      result: components['schemas']['Empty'];
    };
    /**
     * ScreenImage
     * @description A JPEG of `pixelWidth` x `pixelHeight`, stretched (bilinear) over a rectangle.
     *
     *     The rectangle is in display pixels, before its layer's offset is added. It can be fractional,
     *     and its aspect ratio can differ from the JPEG's. An image never changes, and its `id` is
     *     never reused within a stream.
     */
    ScreenImage: {
      /** Id */
      id: number;
      /** X */
      x: number;
      /** Y */
      y: number;
      /** Width */
      width: number;
      /** Height */
      height: number;
      /** Pixelwidth */
      pixelWidth: number;
      /** Pixelheight */
      pixelHeight: number;
      /** Bytelength */
      byteLength: number;
    };
    /**
     * ScreenInput
     * @description Actions to apply in order. If one is invalid, none is applied.
     *
     *     `sequence` increases within a `sessionId`, from 1. The host ignores a number that it has
     *     already handled, so input can be sent again after a reconnect. `sentAtMs` is when the input
     *     was made, on the host's clock. The host refuses a batch that is stale when it arrives.
     */
    ScreenInput: {
      /**
       * Streamid
       * Format: uuid
       */
      streamId: string;
      /** Sequence */
      sequence: number;
      /** Actions */
      actions: (
        | components['schemas']['ScreenMoveAction']
        | components['schemas']['ScreenButtonAction']
        | components['schemas']['ScreenScrollAction']
        | components['schemas']['ScreenKeyAction']
        | components['schemas']['ScreenTextAction']
      )[];
      /**
       * Sentatms
       * @default null
       */
      sentAtMs?: number | null;
    };
    /**
     * ScreenInputAck
     * @description Input `sequence` was handled. With `errorCode` it was refused, and the stream goes on.
     *
     *     The codes are `out_of_range`, `unknown_key`, `view_only`, `input_failed` and `input_expired`.
     *     After `input_expired`, the stream takes no more input. With `isPending`, the host has accepted
     *     the input and not yet finished it, and another acknowledgement follows.
     */
    ScreenInputAck: {
      /**
       * Streamid
       * Format: uuid
       */
      streamId: string;
      /** Sequence */
      sequence: number;
      /**
       * Errorcode
       * @default null
       */
      errorCode?: string | null;
      /**
       * Ispending
       * @default false
       */
      isPending?: boolean;
    };
    /**
     * ScreenInputAckContract
     * @description Relayed to the other end of the stream. The hub acknowledges it.
     */
    ScreenInputAckContract: {
      payload: components['schemas']['ScreenInputAck'];
      result: components['schemas']['Empty'];
    };
    /**
     * ScreenInputContract
     * @description Relayed to the other end of the stream. The hub acknowledges it.
     */
    ScreenInputContract: {
      payload: components['schemas']['ScreenInput'];
      result: components['schemas']['Empty'];
    };
    /**
     * ScreenKeyAction
     * @description Operates a key, with `modifiers` held as for a button.
     *
     *     `key` is one printable character (lower case in a shortcut, " " for the space bar), or one of
     *     Escape, Tab, Enter, Backspace, Delete, Insert, Home, End, PageUp, PageDown, ArrowLeft,
     *     ArrowRight, ArrowUp, ArrowDown, F1 to F12, PrintScreen, ContextMenu, Control, Alt, Shift, Meta.
     */
    ScreenKeyAction: {
      /**
       * Type
       * @constant
       */
      type: 'key';
      /** Key */
      key: string;
      state: components['schemas']['ScreenPressState'];
      /**
       * Modifiers
       * @default []
       */
      modifiers?: components['schemas']['ScreenModifier'][];
    };
    /**
     * ScreenLayer
     * @description A clipped group of images that scroll together. It is transparent where it has no image.
     *
     *     The images of `imageIds` are drawn in order, each at (`x` + `offsetX`, `y` + `offsetY`), and
     *     only inside `clip`, which the offset does not move. An absent `clip` is the whole display.
     *     `id` is stable between frames, while `clip`, the offset and `imageIds` change. The
     *     relative order of layers, and of a layer's images, never changes.
     */
    ScreenLayer: {
      /** Id */
      id: number;
      /** @default null */
      clip?: components['schemas']['ScreenRectangle'] | null;
      /**
       * Offsetx
       * @default 0
       */
      offsetX?: number;
      /**
       * Offsety
       * @default 0
       */
      offsetY?: number;
      /** Imageids */
      imageIds: number[];
    };
    /**
     * ScreenMode
     * @enum {string}
     */
    ScreenMode: 'view' | 'control';
    /**
     * ScreenModifier
     * @description `Meta` is Command on macOS, the Windows key on Windows, and Super on Linux.
     * @enum {string}
     */
    ScreenModifier: 'Control' | 'Alt' | 'Shift' | 'Meta';
    /**
     * ScreenMoveAction
     * @description Moves the pointer to a point with 0 <= `x` <= width and 0 <= `y` <= height.
     */
    ScreenMoveAction: {
      /**
       * Type
       * @constant
       */
      type: 'move';
      /** X */
      x: number;
      /** Y */
      y: number;
    };
    /**
     * ScreenOpen
     * @description Opens a stream. Frames follow at once, and can arrive before the acknowledgement.
     *
     *     `sessionId` is chosen by the viewer and kept when it opens another stream after a reconnect.
     *     It scopes the input sequence numbers. An absent or unknown `displayId` selects the primary
     *     display. The host refuses with `capture_failed` when it cannot capture.
     */
    ScreenOpen: {
      /**
       * Deviceid
       * Format: uuid
       */
      deviceId: string;
      /** @default null */
      origin?: components['schemas']['RequestOrigin'] | null;
      /**
       * Streamid
       * Format: uuid
       */
      streamId: string;
      /**
       * Sessionid
       * Format: uuid
       */
      sessionId: string;
      mode: components['schemas']['ScreenMode'];
      viewport: components['schemas']['ScreenViewport'];
      /** @default auto */
      quality?: components['schemas']['ScreenQuality'];
      /**
       * Displayid
       * @default null
       */
      displayId?: string | null;
    };
    /**
     * ScreenOpenContract
     * @description Forwarded to the device `deviceId`, which acknowledges it.
     */
    ScreenOpenContract: {
      payload: components['schemas']['ScreenOpen'];
      result: components['schemas']['ScreenOpened'];
    };
    /**
     * ScreenOpened
     * @description `inputSequence` is the last input of `sessionId` that the host has handled, or 0.
     *
     *     `hostTimeMs` is the host's clock, for `ScreenInput.sentAtMs`. `wasInputInterrupted` is set if
     *     the session's previous stream closed before the host had applied all input that it accepted.
     */
    ScreenOpened: {
      /** Displays */
      displays: components['schemas']['ScreenDisplay'][];
      /** Displayid */
      displayId: string;
      /**
       * Inputsequence
       * @default 0
       */
      inputSequence?: number;
      /**
       * Hosttimems
       * @default null
       */
      hostTimeMs?: number | null;
      /**
       * Wasinputinterrupted
       * @default false
       */
      wasInputInterrupted?: boolean;
    };
    /**
     * ScreenPointerPosition
     * @description Where the host's pointer is, after input `inputSequence`. Frames never hold the pointer.
     *
     *     The point is outside the display while the pointer is on another display. A viewer that has
     *     sent later pointer input keeps its own position.
     */
    ScreenPointerPosition: {
      /**
       * Streamid
       * Format: uuid
       */
      streamId: string;
      /** X */
      x: number;
      /** Y */
      y: number;
      /**
       * Inputsequence
       * @default 0
       */
      inputSequence?: number;
    };
    /**
     * ScreenPointerPositionContract
     * @description Relayed to the other end of the stream. The hub acknowledges it.
     */
    ScreenPointerPositionContract: {
      payload: components['schemas']['ScreenPointerPosition'];
      result: components['schemas']['Empty'];
    };
    /**
     * ScreenPointerShape
     * @description The pointer's picture: `data` is a PNG with alpha, and the hotspot is in its pixels.
     */
    ScreenPointerShape: {
      /**
       * Streamid
       * Format: uuid
       */
      streamId: string;
      /** Width */
      width: number;
      /** Height */
      height: number;
      /** Hotspotx */
      hotspotX: number;
      /** Hotspoty */
      hotspotY: number;
      /**
       * Data
       * Format: binary
       */
      data: ArrayBuffer;
    };
    /**
     * ScreenPointerShapeContract
     * @description Relayed to the other end of the stream. The hub acknowledges it.
     */
    ScreenPointerShapeContract: {
      payload: components['schemas']['ScreenPointerShape'];
      result: components['schemas']['Empty'];
    };
    /**
     * ScreenPressState
     * @description `press` is `down` followed by `up`. The host releases what is down when the stream ends.
     * @enum {string}
     */
    ScreenPressState: 'press' | 'down' | 'up';
    /**
     * ScreenQuality
     * @enum {string}
     */
    ScreenQuality: 'auto' | 'sharp' | 'dataSaver';
    /**
     * ScreenRaiseWindow
     * @description Restores, raises and focuses a window. The result is that window, or `not_found`.
     */
    ScreenRaiseWindow: {
      /**
       * Streamid
       * Format: uuid
       */
      streamId: string;
      /** Windowid */
      windowId: string;
    };
    /**
     * ScreenRaiseWindowContract
     * @description Relayed to the other end of the stream, which acknowledges it.
     */
    ScreenRaiseWindowContract: {
      payload: components['schemas']['ScreenRaiseWindow'];
      result: components['schemas']['ScreenWindow'];
    };
    /**
     * ScreenReadClipboardContract
     * @description Relayed to the other end of the stream, which acknowledges it.
     */
    ScreenReadClipboardContract: {
      payload: components['schemas']['ScreenClipboardRequest'];
      result: components['schemas']['ScreenClipboard'];
    };
    /**
     * ScreenRectangle
     * @description A rectangle in display pixels. The values can be fractional.
     */
    ScreenRectangle: {
      /** X */
      x: number;
      /** Y */
      y: number;
      /** Width */
      width: number;
      /** Height */
      height: number;
    };
    /**
     * ScreenRefresh
     * @description Asks for a frame that refers to no earlier image, after the viewer refused a frame.
     */
    ScreenRefresh: {
      /**
       * Streamid
       * Format: uuid
       */
      streamId: string;
    };
    /**
     * ScreenRefreshContract
     * @description Relayed to the other end of the stream. The hub acknowledges it.
     */
    ScreenRefreshContract: {
      payload: components['schemas']['ScreenRefresh'];
      result: components['schemas']['Empty'];
    };
    /**
     * ScreenScrollAction
     * @description Moves the pointer, then scrolls by about `deltaX` and `deltaY` display pixels.
     *
     *     A positive `deltaY` reveals content further down, as a finger that moves up does. The host
     *     accumulates deltas that are smaller than a step of its wheel.
     */
    ScreenScrollAction: {
      /**
       * Type
       * @constant
       */
      type: 'scroll';
      /** X */
      x: number;
      /** Y */
      y: number;
      /** Deltax */
      deltaX: number;
      /** Deltay */
      deltaY: number;
    };
    /**
     * ScreenTextAction
     * @description Presses Backspace `deleteCount` times, then types `text`, whatever the host's layout.
     */
    ScreenTextAction: {
      /**
       * Type
       * @constant
       */
      type: 'text';
      /** Text */
      text: string;
      /**
       * Deletecount
       * @default 0
       */
      deleteCount?: number;
    };
    /**
     * ScreenViewport
     * @description What the viewer shows: `region`, fitted into `pixelWidth` x `pixelHeight` physical pixels.
     *
     *     Without `region`, the whole display is fitted. `region` can extend past the display's edges.
     *     The host encodes `region` at that scale (at most 1:1), and the rest of the display coarsely.
     */
    ScreenViewport: {
      /** Pixelwidth */
      pixelWidth: number;
      /** Pixelheight */
      pixelHeight: number;
      /** @default null */
      region?: components['schemas']['ScreenRectangle'] | null;
    };
    /**
     * ScreenWindow
     * @description A top-level window. `bounds` is relative to the display that holds most of it.
     */
    ScreenWindow: {
      /** Id */
      id: string;
      /** Title */
      title: string;
      /** Application */
      application: string;
      /** Displayid */
      displayId: string;
      bounds: components['schemas']['ScreenRectangle'];
      /** Isminimized */
      isMinimized: boolean;
    };
    /**
     * ScreenWindowList
     * @description The host's windows, topmost first.
     */
    ScreenWindowList: {
      /** Windows */
      windows: components['schemas']['ScreenWindow'][];
    };
    /**
     * ScreenWindowsContract
     * @description Relayed to the other end of the stream, which acknowledges it.
     */
    ScreenWindowsContract: {
      payload: components['schemas']['ScreenWindowsRequest'];
      result: components['schemas']['ScreenWindowList'];
    };
    /**
     * ScreenWindowsRequest
     * @description Asks for the host's windows.
     */
    ScreenWindowsRequest: {
      /**
       * Streamid
       * Format: uuid
       */
      streamId: string;
    };
    /**
     * ScreenWriteClipboardContract
     * @description Relayed to the other end of the stream, which acknowledges it.
     */
    ScreenWriteClipboardContract: {
      payload: components['schemas']['ScreenClipboardWrite'];
      result: components['schemas']['Empty'];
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
      'screen:open': components['schemas']['ScreenOpenContract'];
      'screen:frame': components['schemas']['ScreenFrameContract'];
      'screen:displays': components['schemas']['ScreenDisplaysContract'];
      'screen:pointerPosition': components['schemas']['ScreenPointerPositionContract'];
      'screen:pointerShape': components['schemas']['ScreenPointerShapeContract'];
      'screen:inputAck': components['schemas']['ScreenInputAckContract'];
      'screen:failure': components['schemas']['ScreenFailureContract'];
      'screen:ack': components['schemas']['ScreenAckContract'];
      'screen:refresh': components['schemas']['ScreenRefreshContract'];
      'screen:configure': components['schemas']['ScreenConfigureContract'];
      'screen:input': components['schemas']['ScreenInputContract'];
      'screen:capture': components['schemas']['ScreenCaptureContract'];
      'screen:windows': components['schemas']['ScreenWindowsContract'];
      'screen:raiseWindow': components['schemas']['ScreenRaiseWindowContract'];
      'screen:readClipboard': components['schemas']['ScreenReadClipboardContract'];
      'screen:writeClipboard': components['schemas']['ScreenWriteClipboardContract'];
      'term:list': components['schemas']['TermListContract'];
      'term:close': components['schemas']['TermCloseContract'];
      'term:open': components['schemas']['TermOpenContract'];
      'term:data': components['schemas']['TermDataContract'];
      'term:gap': components['schemas']['TermGapContract'];
      'term:status': components['schemas']['TermStatusContract'];
      'term:inputAck': components['schemas']['TermInputAckContract'];
      'term:input': components['schemas']['TermInputContract'];
      'term:reply': components['schemas']['TermReplyContract'];
      'term:ack': components['schemas']['TermAckContract'];
      'term:resize': components['schemas']['TermResizeContract'];
      'files:list': components['schemas']['FilesListContract'];
      'files:read': components['schemas']['FilesReadContract'];
      'files:put': components['schemas']['FilesPutContract'];
      'files:commit': components['schemas']['FilesCommitContract'];
      'files:discard': components['schemas']['FilesDiscardContract'];
      'files:stat': components['schemas']['FilesStatContract'];
      'files:write': components['schemas']['FilesWriteContract'];
      'files:get': components['schemas']['FilesGetContract'];
      'files:progress': components['schemas']['FilesProgressContract'];
      'job:update': components['schemas']['JobUpdateContract'];
      'job:remove': components['schemas']['JobRemoveContract'];
      'job:control': components['schemas']['JobControlContract'];
      'job:sync': components['schemas']['JobSyncContract'];
      'job:claim': components['schemas']['JobClaimContract'];
      'job:prompt': components['schemas']['JobPromptContract'];
      'job:succeed': components['schemas']['JobSucceedContract'];
      'job:fail': components['schemas']['JobFailContract'];
      'job:step': components['schemas']['JobStepContract'];
      'tabs:update': components['schemas']['TabsUpdateContract'];
      'handoff:update': components['schemas']['HandoffUpdateContract'];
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
    /** TabInput */
    TabInput: {
      /** Url */
      url: string;
      /**
       * Title
       * @default
       */
      title?: string;
    };
    /** TabList */
    TabList: {
      /** Tabs */
      tabs: components['schemas']['TabInput'][];
    };
    /** TabsChange */
    TabsChange: {
      /**
       * Deviceid
       * Format: uuid
       */
      deviceId: string;
    };
    /**
     * TabsUpdateContract
     * @description Sent by the hub only.
     */
    TabsUpdateContract: {
      payload: components['schemas']['TabsChange'];
      result: components['schemas']['Empty'];
    };
    /**
     * TermAckContract
     * @description Relayed to the other end of the stream. The hub acknowledges it.
     */
    TermAckContract: {
      payload: components['schemas']['TerminalAck'];
      result: components['schemas']['Empty'];
    };
    /**
     * TermCloseContract
     * @description Forwarded to the device `deviceId`, which acknowledges it.
     */
    TermCloseContract: {
      payload: components['schemas']['TerminalClose'];
      result: components['schemas']['Empty'];
    };
    /**
     * TermDataContract
     * @description Relayed to the other end of the stream. The hub acknowledges it.
     */
    TermDataContract: {
      payload: components['schemas']['TerminalData'];
      result: components['schemas']['Empty'];
    };
    /**
     * TermGapContract
     * @description Relayed to the other end of the stream. The hub acknowledges it.
     */
    TermGapContract: {
      payload: components['schemas']['TerminalGap'];
      result: components['schemas']['Empty'];
    };
    /**
     * TermInputAckContract
     * @description Relayed to the other end of the stream. The hub acknowledges it.
     */
    TermInputAckContract: {
      payload: components['schemas']['TerminalInputAck'];
      result: components['schemas']['Empty'];
    };
    /**
     * TermInputContract
     * @description Relayed to the other end of the stream. The hub acknowledges it.
     */
    TermInputContract: {
      payload: components['schemas']['TerminalInput'];
      result: components['schemas']['Empty'];
    };
    /**
     * TermListContract
     * @description Forwarded to the device `deviceId`, which acknowledges it.
     */
    TermListContract: {
      payload: components['schemas']['TerminalListRequest'];
      result: components['schemas']['TerminalList'];
    };
    /**
     * TermOpenContract
     * @description Forwarded to the device `deviceId`, which acknowledges it.
     */
    TermOpenContract: {
      payload: components['schemas']['TerminalOpen'];
      result: components['schemas']['TerminalOpened'];
    };
    /**
     * TermReplyContract
     * @description Relayed to the other end of the stream. The hub acknowledges it.
     */
    TermReplyContract: {
      payload: components['schemas']['TerminalReply'];
      result: components['schemas']['Empty'];
    };
    /**
     * TermResizeContract
     * @description Relayed to the other end of the stream. The hub acknowledges it.
     */
    TermResizeContract: {
      payload: components['schemas']['TerminalResize'];
      result: components['schemas']['Empty'];
    };
    /**
     * TermStatusContract
     * @description Relayed to the other end of the stream. The hub acknowledges it.
     */
    TermStatusContract: {
      payload: components['schemas']['TerminalStatus'];
      result: components['schemas']['Empty'];
    };
    /** TerminalAck */
    TerminalAck: {
      /**
       * Streamid
       * Format: uuid
       */
      streamId: string;
      /**
       * Offset
       * @description Output before this offset has been parsed.
       */
      offset: number;
    };
    /** TerminalClose */
    TerminalClose: {
      /**
       * Deviceid
       * Format: uuid
       */
      deviceId: string;
      /** @default null */
      origin?: components['schemas']['RequestOrigin'] | null;
      /**
       * Terminalid
       * Format: uuid
       */
      terminalId: string;
    };
    /** TerminalData */
    TerminalData: {
      /**
       * Streamid
       * Format: uuid
       */
      streamId: string;
      /** Offset */
      offset: number;
      /**
       * Data
       * Format: binary
       */
      data: ArrayBuffer;
      /**
       * Inflatedsize
       * @description Set if `data` is raw DEFLATE.
       * @default null
       */
      inflatedSize?: number | null;
      /**
       * Cols
       * @description The size that this output was written for.
       */
      cols: number;
      /** Rows */
      rows: number;
      /**
       * Isreplay
       * @description Written before the stream opened: has no side effects.
       */
      isReplay: boolean;
      /**
       * Inputoffset
       * @description Input received when this message was sent.
       */
      inputOffset: number;
    };
    /** TerminalGap */
    TerminalGap: {
      /**
       * Streamid
       * Format: uuid
       */
      streamId: string;
      /**
       * Offset
       * @description Output resumes here. Earlier bytes were discarded.
       */
      offset: number;
      /**
       * Modes
       * @description Sequences that set the modes at `offset`.
       */
      modes: string;
    };
    /** TerminalInput */
    TerminalInput: {
      /**
       * Streamid
       * Format: uuid
       */
      streamId: string;
      /** Offset */
      offset: number;
      /**
       * Data
       * Format: binary
       */
      data: ArrayBuffer;
      /**
       * Sentatms
       * @description On the host's clock. The host refuses stale input.
       */
      sentAtMs: number;
    };
    /** TerminalInputAck */
    TerminalInputAck: {
      /**
       * Streamid
       * Format: uuid
       */
      streamId: string;
      /**
       * Offset
       * @description Earlier input has arrived and had time to be echoed.
       */
      offset: number;
    };
    /** TerminalList */
    TerminalList: {
      /** Items */
      items: components['schemas']['TerminalSession'][];
    };
    /** TerminalListRequest */
    TerminalListRequest: {
      /**
       * Deviceid
       * Format: uuid
       */
      deviceId: string;
      /** @default null */
      origin?: components['schemas']['RequestOrigin'] | null;
    };
    /** TerminalOpen */
    TerminalOpen: {
      /**
       * Deviceid
       * Format: uuid
       */
      deviceId: string;
      /** @default null */
      origin?: components['schemas']['RequestOrigin'] | null;
      /**
       * Streamid
       * Format: uuid
       */
      streamId: string;
      /**
       * Terminalid
       * Format: uuid
       * @description Chosen by the viewer, so a retry starts no new shell.
       */
      terminalId: string;
      /**
       * Viewerid
       * Format: uuid
       * @description Identifies the input numbering across streams.
       */
      viewerId: string;
      /**
       * Create
       * @description Start a shell if `terminalId` does not exist.
       */
      create: boolean;
      /** Cols */
      cols: number;
      /** Rows */
      rows: number;
      /**
       * Workingdirectory
       * @default null
       */
      workingDirectory?: string | null;
      /**
       * Outputoffset
       * @description The first output byte that the viewer lacks.
       */
      outputOffset: number;
    };
    /** TerminalOpened */
    TerminalOpened: {
      session: components['schemas']['TerminalSession'];
      /**
       * Inputoffset
       * @description The first input byte that the host lacks.
       */
      inputOffset: number;
      /**
       * Hosttimems
       * @description The host's clock, for `TerminalInput.sentAtMs`.
       */
      hostTimeMs: number;
    };
    /** TerminalReply */
    TerminalReply: {
      /**
       * Streamid
       * Format: uuid
       */
      streamId: string;
      /**
       * Data
       * Format: binary
       * @description The emulator's answer to a query. Never resent.
       */
      data: ArrayBuffer;
    };
    /** TerminalResize */
    TerminalResize: {
      /**
       * Streamid
       * Format: uuid
       */
      streamId: string;
      /** Cols */
      cols: number;
      /** Rows */
      rows: number;
    };
    /** TerminalSession */
    TerminalSession: {
      /**
       * Id
       * Format: uuid
       */
      id: string;
      /**
       * Deviceid
       * Format: uuid
       */
      deviceId: string;
      /**
       * State
       * @enum {string}
       */
      state: 'opening' | 'open' | 'closed';
      /** Cols */
      cols: number;
      /** Rows */
      rows: number;
      /**
       * Createdat
       * Format: date-time
       */
      createdAt: string;
      /**
       * Command
       * @description The foreground program. Null at the prompt.
       * @default null
       */
      command?: string | null;
      /** Workingdirectory */
      workingDirectory: string;
      /**
       * Displaydirectory
       * @description With the home directory written as ~.
       */
      displayDirectory: string;
      /**
       * Exitcode
       * @default null
       */
      exitCode?: number | null;
    };
    /** TerminalStatus */
    TerminalStatus: {
      /**
       * Streamid
       * Format: uuid
       */
      streamId: string;
      session: components['schemas']['TerminalSession'];
      /** Isreadingsecret */
      isReadingSecret: boolean;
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
export type AgentJob = components['schemas']['AgentJob'];
export type AgentJobPage = components['schemas']['AgentJobPage'];
export type AgentStep = components['schemas']['AgentStep'];
export type AgentStepPage = components['schemas']['AgentStepPage'];
export type Bookmark = components['schemas']['Bookmark'];
export type BookmarkFolder = components['schemas']['BookmarkFolder'];
export type BookmarkFolderPage = components['schemas']['BookmarkFolderPage'];
export type BookmarkImportResult =
  components['schemas']['BookmarkImportResult'];
export type BookmarkInput = components['schemas']['BookmarkInput'];
export type BookmarkPage = components['schemas']['BookmarkPage'];
export type BrowserTab = components['schemas']['BrowserTab'];
export type BrowserTabPage = components['schemas']['BrowserTabPage'];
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
export type FileBreadcrumb = components['schemas']['FileBreadcrumb'];
export type FileChunk = components['schemas']['FileChunk'];
export type FileDownload = components['schemas']['FileDownload'];
export type FileDownloadProgress =
  components['schemas']['FileDownloadProgress'];
export type FileEntry = components['schemas']['FileEntry'];
export type FileListRequest = components['schemas']['FileListRequest'];
export type FilePage = components['schemas']['FilePage'];
export type FileReadRequest = components['schemas']['FileReadRequest'];
export type FileRequest = components['schemas']['FileRequest'];
export type FileStatus = components['schemas']['FileStatus'];
export type FileUploadReference = components['schemas']['FileUploadReference'];
export type FileUploadRequest = components['schemas']['FileUploadRequest'];
export type FileUploadStatus = components['schemas']['FileUploadStatus'];
export type FileWriteRequest = components['schemas']['FileWriteRequest'];
export type FilesCommitContract = components['schemas']['FilesCommitContract'];
export type FilesDiscardContract =
  components['schemas']['FilesDiscardContract'];
export type FilesGetContract = components['schemas']['FilesGetContract'];
export type FilesListContract = components['schemas']['FilesListContract'];
export type FilesProgressContract =
  components['schemas']['FilesProgressContract'];
export type FilesPutContract = components['schemas']['FilesPutContract'];
export type FilesReadContract = components['schemas']['FilesReadContract'];
export type FilesStatContract = components['schemas']['FilesStatContract'];
export type FilesWriteContract = components['schemas']['FilesWriteContract'];
export type Handoff = components['schemas']['Handoff'];
export type HandoffKind = components['schemas']['HandoffKind'];
export type HandoffPage = components['schemas']['HandoffPage'];
export type HandoffReport = components['schemas']['HandoffReport'];
export type HandoffUpdateContract =
  components['schemas']['HandoffUpdateContract'];
export type Handshake = components['schemas']['Handshake'];
export type Health = components['schemas']['Health'];
export type HistoryItem = components['schemas']['HistoryItem'];
export type HistoryPage = components['schemas']['HistoryPage'];
export type HistoryUpload = components['schemas']['HistoryUpload'];
export type HistoryVisit = components['schemas']['HistoryVisit'];
export type IdentityProof = components['schemas']['IdentityProof'];
export type ImportedLink = components['schemas']['ImportedLink'];
export type JobAction = components['schemas']['JobAction'];
export type JobClaim = components['schemas']['JobClaim'];
export type JobClaimContract = components['schemas']['JobClaimContract'];
export type JobClickTarget = components['schemas']['JobClickTarget'];
export type JobControl = components['schemas']['JobControl'];
export type JobControlContract = components['schemas']['JobControlContract'];
export type JobCreation = components['schemas']['JobCreation'];
export type JobDecision = components['schemas']['JobDecision'];
export type JobFailContract = components['schemas']['JobFailContract'];
export type JobFailure = components['schemas']['JobFailure'];
export type JobFailureCode = components['schemas']['JobFailureCode'];
export type JobFailureReport = components['schemas']['JobFailureReport'];
export type JobFollowUp = components['schemas']['JobFollowUp'];
export type JobOutcome = components['schemas']['JobOutcome'];
export type JobPrompt = components['schemas']['JobPrompt'];
export type JobPromptContract = components['schemas']['JobPromptContract'];
export type JobPromptKind = components['schemas']['JobPromptKind'];
export type JobPromptReport = components['schemas']['JobPromptReport'];
export type JobReference = components['schemas']['JobReference'];
export type JobRemoveContract = components['schemas']['JobRemoveContract'];
export type JobReply = components['schemas']['JobReply'];
export type JobState = components['schemas']['JobState'];
export type JobStepContract = components['schemas']['JobStepContract'];
export type JobStepEvent = components['schemas']['JobStepEvent'];
export type JobStepKind = components['schemas']['JobStepKind'];
export type JobSucceedContract = components['schemas']['JobSucceedContract'];
export type JobSync = components['schemas']['JobSync'];
export type JobSyncContract = components['schemas']['JobSyncContract'];
export type JobSyncResult = components['schemas']['JobSyncResult'];
export type JobTool = components['schemas']['JobTool'];
export type JobUpdateContract = components['schemas']['JobUpdateContract'];
export type LoginRequest = components['schemas']['LoginRequest'];
export type PasswordChange = components['schemas']['PasswordChange'];
export type RequestOrigin = components['schemas']['RequestOrigin'];
export type ScreenAck = components['schemas']['ScreenAck'];
export type ScreenAckContract = components['schemas']['ScreenAckContract'];
export type ScreenButton = components['schemas']['ScreenButton'];
export type ScreenButtonAction = components['schemas']['ScreenButtonAction'];
export type ScreenCapture = components['schemas']['ScreenCapture'];
export type ScreenCaptureContract =
  components['schemas']['ScreenCaptureContract'];
export type ScreenCaptureRequest =
  components['schemas']['ScreenCaptureRequest'];
export type ScreenClipboard = components['schemas']['ScreenClipboard'];
export type ScreenClipboardRequest =
  components['schemas']['ScreenClipboardRequest'];
export type ScreenClipboardWrite =
  components['schemas']['ScreenClipboardWrite'];
export type ScreenConfiguration = components['schemas']['ScreenConfiguration'];
export type ScreenConfigureContract =
  components['schemas']['ScreenConfigureContract'];
export type ScreenDisplay = components['schemas']['ScreenDisplay'];
export type ScreenDisplayList = components['schemas']['ScreenDisplayList'];
export type ScreenDisplaysContract =
  components['schemas']['ScreenDisplaysContract'];
export type ScreenFailure = components['schemas']['ScreenFailure'];
export type ScreenFailureContract =
  components['schemas']['ScreenFailureContract'];
export type ScreenFrame = components['schemas']['ScreenFrame'];
export type ScreenFrameContract = components['schemas']['ScreenFrameContract'];
export type ScreenImage = components['schemas']['ScreenImage'];
export type ScreenInput = components['schemas']['ScreenInput'];
export type ScreenInputAck = components['schemas']['ScreenInputAck'];
export type ScreenInputAckContract =
  components['schemas']['ScreenInputAckContract'];
export type ScreenInputContract = components['schemas']['ScreenInputContract'];
export type ScreenKeyAction = components['schemas']['ScreenKeyAction'];
export type ScreenLayer = components['schemas']['ScreenLayer'];
export type ScreenMode = components['schemas']['ScreenMode'];
export type ScreenModifier = components['schemas']['ScreenModifier'];
export type ScreenMoveAction = components['schemas']['ScreenMoveAction'];
export type ScreenOpen = components['schemas']['ScreenOpen'];
export type ScreenOpenContract = components['schemas']['ScreenOpenContract'];
export type ScreenOpened = components['schemas']['ScreenOpened'];
export type ScreenPointerPosition =
  components['schemas']['ScreenPointerPosition'];
export type ScreenPointerPositionContract =
  components['schemas']['ScreenPointerPositionContract'];
export type ScreenPointerShape = components['schemas']['ScreenPointerShape'];
export type ScreenPointerShapeContract =
  components['schemas']['ScreenPointerShapeContract'];
export type ScreenPressState = components['schemas']['ScreenPressState'];
export type ScreenQuality = components['schemas']['ScreenQuality'];
export type ScreenRaiseWindow = components['schemas']['ScreenRaiseWindow'];
export type ScreenRaiseWindowContract =
  components['schemas']['ScreenRaiseWindowContract'];
export type ScreenReadClipboardContract =
  components['schemas']['ScreenReadClipboardContract'];
export type ScreenRectangle = components['schemas']['ScreenRectangle'];
export type ScreenRefresh = components['schemas']['ScreenRefresh'];
export type ScreenRefreshContract =
  components['schemas']['ScreenRefreshContract'];
export type ScreenScrollAction = components['schemas']['ScreenScrollAction'];
export type ScreenTextAction = components['schemas']['ScreenTextAction'];
export type ScreenViewport = components['schemas']['ScreenViewport'];
export type ScreenWindow = components['schemas']['ScreenWindow'];
export type ScreenWindowList = components['schemas']['ScreenWindowList'];
export type ScreenWindowsContract =
  components['schemas']['ScreenWindowsContract'];
export type ScreenWindowsRequest =
  components['schemas']['ScreenWindowsRequest'];
export type ScreenWriteClipboardContract =
  components['schemas']['ScreenWriteClipboardContract'];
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
export type TabInput = components['schemas']['TabInput'];
export type TabList = components['schemas']['TabList'];
export type TabsChange = components['schemas']['TabsChange'];
export type TabsUpdateContract = components['schemas']['TabsUpdateContract'];
export type TermAckContract = components['schemas']['TermAckContract'];
export type TermCloseContract = components['schemas']['TermCloseContract'];
export type TermDataContract = components['schemas']['TermDataContract'];
export type TermGapContract = components['schemas']['TermGapContract'];
export type TermInputAckContract =
  components['schemas']['TermInputAckContract'];
export type TermInputContract = components['schemas']['TermInputContract'];
export type TermListContract = components['schemas']['TermListContract'];
export type TermOpenContract = components['schemas']['TermOpenContract'];
export type TermReplyContract = components['schemas']['TermReplyContract'];
export type TermResizeContract = components['schemas']['TermResizeContract'];
export type TermStatusContract = components['schemas']['TermStatusContract'];
export type TerminalAck = components['schemas']['TerminalAck'];
export type TerminalClose = components['schemas']['TerminalClose'];
export type TerminalData = components['schemas']['TerminalData'];
export type TerminalGap = components['schemas']['TerminalGap'];
export type TerminalInput = components['schemas']['TerminalInput'];
export type TerminalInputAck = components['schemas']['TerminalInputAck'];
export type TerminalList = components['schemas']['TerminalList'];
export type TerminalListRequest = components['schemas']['TerminalListRequest'];
export type TerminalOpen = components['schemas']['TerminalOpen'];
export type TerminalOpened = components['schemas']['TerminalOpened'];
export type TerminalReply = components['schemas']['TerminalReply'];
export type TerminalResize = components['schemas']['TerminalResize'];
export type TerminalSession = components['schemas']['TerminalSession'];
export type TerminalStatus = components['schemas']['TerminalStatus'];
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
  downloadFile: {
    parameters: {
      query?: {
        /** @description `files:progress` reports will follow. */
        paced?: boolean;
        ticket?: string;
      };
      header?: {
        Range?: string;
      };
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
          'application/octet-stream': ArrayBuffer;
        };
      };
      /** @description Partial Content */
      206: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/octet-stream': ArrayBuffer;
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
  uploadFileSegment: {
    parameters: {
      query: {
        deviceId: string;
        uploadId: string;
        directory: string;
        offset: number;
      };
      header?: never;
      path?: never;
      cookie?: never;
    };
    requestBody?: {
      content: {
        'application/octet-stream': ArrayBuffer;
      };
    };
    responses: {
      /** @description Successful Response */
      200: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['FileUploadStatus'];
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
  listJobs: {
    parameters: {
      query?: {
        status?: ('active' | 'finished') | null;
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
          'application/json': components['schemas']['AgentJobPage'];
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
  createJob: {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    requestBody: {
      content: {
        'application/json': components['schemas']['JobCreation'];
      };
    };
    responses: {
      /** @description Successful Response */
      201: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['AgentJob'];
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
  getJob: {
    parameters: {
      query?: never;
      header?: never;
      path: {
        jobId: string;
      };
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
          'application/json': components['schemas']['AgentJob'];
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
  deleteJob: {
    parameters: {
      query?: never;
      header?: never;
      path: {
        jobId: string;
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
  listJobSteps: {
    parameters: {
      query?: {
        afterSeq?: number | null;
        cursor?: string | null;
        limit?: number;
      };
      header?: never;
      path: {
        jobId: string;
      };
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
          'application/json': components['schemas']['AgentStepPage'];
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
  getJobStepImage: {
    parameters: {
      query?: never;
      header?: never;
      path: {
        jobId: string;
        seq: number;
      };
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
          'image/jpeg': string;
        };
      };
      /** @description A refusal */
      default: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'image/jpeg': components['schemas']['ErrorBody'];
        };
      };
    };
  };
  listTabs: {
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
          'application/json': components['schemas']['BrowserTabPage'];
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
  replaceTabs: {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    requestBody: {
      content: {
        'application/json': components['schemas']['TabList'];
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
  appendTab: {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    requestBody: {
      content: {
        'application/json': components['schemas']['TabInput'];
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
  deleteTab: {
    parameters: {
      query?: never;
      header?: never;
      path: {
        tabId: string;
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
  listBookmarks: {
    parameters: {
      query?: {
        folder?: string | null;
        query?: string;
        url?: string | null;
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
          'application/json': components['schemas']['BookmarkPage'];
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
  createBookmark: {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    requestBody: {
      content: {
        'application/json': components['schemas']['BookmarkInput'];
      };
    };
    responses: {
      /** @description Successful Response */
      201: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['Bookmark'];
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
  listBookmarkFolders: {
    parameters: {
      query?: {
        parent?: string;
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
          'application/json': components['schemas']['BookmarkFolderPage'];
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
  importBookmarks: {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    requestBody: {
      content: {
        'application/json': components['schemas']['ImportedLink'][];
      };
    };
    responses: {
      /** @description Successful Response */
      200: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['BookmarkImportResult'];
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
  deleteBookmark: {
    parameters: {
      query?: never;
      header?: never;
      path: {
        bookmarkId: string;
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
  listHistory: {
    parameters: {
      query?: {
        query?: string;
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
          'application/json': components['schemas']['HistoryPage'];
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
  uploadHistory: {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    requestBody: {
      content: {
        'application/json': components['schemas']['HistoryUpload'];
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
  clearHistory: {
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
  deleteHistoryItem: {
    parameters: {
      query?: never;
      header?: never;
      path: {
        itemId: string;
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
  listHandoffs: {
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
          'application/json': components['schemas']['HandoffPage'];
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
  reportHandoff: {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    requestBody: {
      content: {
        'application/json': components['schemas']['HandoffReport'];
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
}
