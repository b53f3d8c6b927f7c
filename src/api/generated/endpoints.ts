// Generated from server/openapi.json by `npm run generate`.
import { baseApi as api } from '../base-api';
export const addTagTypes = [
  'health',
  'auth',
  'account',
  'devices',
  'files',
  'jobs',
  'tabs',
  'bookmarks',
  'history',
  'handoffs',
] as const;
const injectedRtkApi = api
  .enhanceEndpoints({
    addTagTypes,
  })
  .injectEndpoints({
    endpoints: build => ({
      getHealth: build.query<GetHealthApiResponse, GetHealthApiArg>({
        query: () => ({ url: `/health` }),
        providesTags: ['health'],
      }),
      checkReadiness: build.query<
        CheckReadinessApiResponse,
        CheckReadinessApiArg
      >({
        query: () => ({ url: `/ready` }),
        providesTags: ['health'],
      }),
      signUp: build.mutation<SignUpApiResponse, SignUpApiArg>({
        query: queryArg => ({
          url: `/auth/signup`,
          method: 'POST',
          body: queryArg.signupRequest,
        }),
        invalidatesTags: ['auth'],
      }),
      logIn: build.mutation<LogInApiResponse, LogInApiArg>({
        query: queryArg => ({
          url: `/auth/login`,
          method: 'POST',
          body: queryArg.loginRequest,
        }),
        invalidatesTags: ['auth'],
      }),
      requestCode: build.mutation<RequestCodeApiResponse, RequestCodeApiArg>({
        query: queryArg => ({
          url: `/auth/code/request`,
          method: 'POST',
          body: queryArg.codeRequest,
        }),
        invalidatesTags: ['auth'],
      }),
      verifyCode: build.mutation<VerifyCodeApiResponse, VerifyCodeApiArg>({
        query: queryArg => ({
          url: `/auth/code/verify`,
          method: 'POST',
          body: queryArg.codeVerification,
        }),
        invalidatesTags: ['auth'],
      }),
      logOut: build.mutation<LogOutApiResponse, LogOutApiArg>({
        query: () => ({ url: `/auth/logout`, method: 'POST' }),
        invalidatesTags: ['auth'],
      }),
      getAccount: build.query<GetAccountApiResponse, GetAccountApiArg>({
        query: () => ({ url: `/account` }),
        providesTags: ['account'],
      }),
      confirmEmail: build.mutation<ConfirmEmailApiResponse, ConfirmEmailApiArg>(
        {
          query: queryArg => ({
            url: `/account/confirm`,
            method: 'POST',
            body: queryArg.emailConfirmation,
          }),
          invalidatesTags: ['account'],
        },
      ),
      changePassword: build.mutation<
        ChangePasswordApiResponse,
        ChangePasswordApiArg
      >({
        query: queryArg => ({
          url: `/account/password`,
          method: 'POST',
          body: queryArg.passwordChange,
        }),
        invalidatesTags: ['account'],
      }),
      deleteAccount: build.mutation<
        DeleteAccountApiResponse,
        DeleteAccountApiArg
      >({
        query: queryArg => ({
          url: `/account/delete`,
          method: 'POST',
          body: queryArg.identityProof,
        }),
        invalidatesTags: ['account'],
      }),
      listDevices: build.query<ListDevicesApiResponse, ListDevicesApiArg>({
        query: queryArg => ({
          url: `/devices`,
          params: {
            cursor: queryArg.cursor,
            limit: queryArg.limit,
          },
        }),
        providesTags: ['devices'],
      }),
      renameDevice: build.mutation<RenameDeviceApiResponse, RenameDeviceApiArg>(
        {
          query: queryArg => ({
            url: `/devices/${encodeURIComponent(String(queryArg.deviceId))}`,
            method: 'PATCH',
            body: queryArg.deviceRename,
          }),
          invalidatesTags: ['devices'],
        },
      ),
      deleteDevice: build.mutation<DeleteDeviceApiResponse, DeleteDeviceApiArg>(
        {
          query: queryArg => ({
            url: `/devices/${encodeURIComponent(String(queryArg.deviceId))}`,
            method: 'DELETE',
          }),
          invalidatesTags: ['devices'],
        },
      ),
      downloadFile: build.query<DownloadFileApiResponse, DownloadFileApiArg>({
        query: queryArg => ({
          url: `/files/download`,
          headers: {
            Range: queryArg.range,
          },
          params: {
            paced: queryArg.paced,
            ticket: queryArg.ticket,
          },
        }),
        providesTags: ['files'],
      }),
      uploadFileSegment: build.mutation<
        UploadFileSegmentApiResponse,
        UploadFileSegmentApiArg
      >({
        query: queryArg => ({
          url: `/files/upload`,
          method: 'PUT',
          body: queryArg.body,
          params: {
            deviceId: queryArg.deviceId,
            uploadId: queryArg.uploadId,
            directory: queryArg.directory,
            offset: queryArg.offset,
          },
        }),
        invalidatesTags: ['files'],
      }),
      listJobs: build.query<ListJobsApiResponse, ListJobsApiArg>({
        query: queryArg => ({
          url: `/jobs`,
          params: {
            status: queryArg.status,
            cursor: queryArg.cursor,
            limit: queryArg.limit,
          },
        }),
        providesTags: ['jobs'],
      }),
      createJob: build.mutation<CreateJobApiResponse, CreateJobApiArg>({
        query: queryArg => ({
          url: `/jobs`,
          method: 'POST',
          body: queryArg.jobCreation,
        }),
        invalidatesTags: ['jobs'],
      }),
      getJob: build.query<GetJobApiResponse, GetJobApiArg>({
        query: queryArg => ({
          url: `/jobs/${encodeURIComponent(String(queryArg.jobId))}`,
        }),
        providesTags: ['jobs'],
      }),
      deleteJob: build.mutation<DeleteJobApiResponse, DeleteJobApiArg>({
        query: queryArg => ({
          url: `/jobs/${encodeURIComponent(String(queryArg.jobId))}`,
          method: 'DELETE',
        }),
        invalidatesTags: ['jobs'],
      }),
      listJobSteps: build.query<ListJobStepsApiResponse, ListJobStepsApiArg>({
        query: queryArg => ({
          url: `/jobs/${encodeURIComponent(String(queryArg.jobId))}/steps`,
          params: {
            afterSeq: queryArg.afterSeq,
            cursor: queryArg.cursor,
            limit: queryArg.limit,
          },
        }),
        providesTags: ['jobs'],
      }),
      getJobStepImage: build.query<
        GetJobStepImageApiResponse,
        GetJobStepImageApiArg
      >({
        query: queryArg => ({
          url: `/jobs/${encodeURIComponent(String(queryArg.jobId))}/steps/${encodeURIComponent(String(queryArg.seq))}/image`,
        }),
        providesTags: ['jobs'],
      }),
      listTabs: build.query<ListTabsApiResponse, ListTabsApiArg>({
        query: queryArg => ({
          url: `/tabs`,
          params: {
            cursor: queryArg.cursor,
            limit: queryArg.limit,
          },
        }),
        providesTags: ['tabs'],
      }),
      replaceTabs: build.mutation<ReplaceTabsApiResponse, ReplaceTabsApiArg>({
        query: queryArg => ({
          url: `/tabs`,
          method: 'PUT',
          body: queryArg.tabList,
        }),
        invalidatesTags: ['tabs'],
      }),
      appendTab: build.mutation<AppendTabApiResponse, AppendTabApiArg>({
        query: queryArg => ({
          url: `/tabs`,
          method: 'POST',
          body: queryArg.tabInput,
        }),
        invalidatesTags: ['tabs'],
      }),
      deleteTab: build.mutation<DeleteTabApiResponse, DeleteTabApiArg>({
        query: queryArg => ({
          url: `/tabs/${encodeURIComponent(String(queryArg.tabId))}`,
          method: 'DELETE',
        }),
        invalidatesTags: ['tabs'],
      }),
      listBookmarks: build.query<ListBookmarksApiResponse, ListBookmarksApiArg>(
        {
          query: queryArg => ({
            url: `/bookmarks`,
            params: {
              folder: queryArg.folder,
              query: queryArg.query,
              url: queryArg.url,
              cursor: queryArg.cursor,
              limit: queryArg.limit,
            },
          }),
          providesTags: ['bookmarks'],
        },
      ),
      createBookmark: build.mutation<
        CreateBookmarkApiResponse,
        CreateBookmarkApiArg
      >({
        query: queryArg => ({
          url: `/bookmarks`,
          method: 'POST',
          body: queryArg.bookmarkInput,
        }),
        invalidatesTags: ['bookmarks'],
      }),
      listBookmarkFolders: build.query<
        ListBookmarkFoldersApiResponse,
        ListBookmarkFoldersApiArg
      >({
        query: queryArg => ({
          url: `/bookmarks/folders`,
          params: {
            parent: queryArg.parent,
            cursor: queryArg.cursor,
            limit: queryArg.limit,
          },
        }),
        providesTags: ['bookmarks'],
      }),
      importBookmarks: build.mutation<
        ImportBookmarksApiResponse,
        ImportBookmarksApiArg
      >({
        query: queryArg => ({
          url: `/bookmarks/import`,
          method: 'POST',
          body: queryArg.links,
        }),
        invalidatesTags: ['bookmarks'],
      }),
      deleteBookmark: build.mutation<
        DeleteBookmarkApiResponse,
        DeleteBookmarkApiArg
      >({
        query: queryArg => ({
          url: `/bookmarks/${encodeURIComponent(String(queryArg.bookmarkId))}`,
          method: 'DELETE',
        }),
        invalidatesTags: ['bookmarks'],
      }),
      listHistory: build.query<ListHistoryApiResponse, ListHistoryApiArg>({
        query: queryArg => ({
          url: `/history`,
          params: {
            query: queryArg.query,
            cursor: queryArg.cursor,
            limit: queryArg.limit,
          },
        }),
        providesTags: ['history'],
      }),
      uploadHistory: build.mutation<
        UploadHistoryApiResponse,
        UploadHistoryApiArg
      >({
        query: queryArg => ({
          url: `/history`,
          method: 'POST',
          body: queryArg.historyUpload,
        }),
        invalidatesTags: ['history'],
      }),
      clearHistory: build.mutation<ClearHistoryApiResponse, ClearHistoryApiArg>(
        {
          query: () => ({ url: `/history`, method: 'DELETE' }),
          invalidatesTags: ['history'],
        },
      ),
      deleteHistoryItem: build.mutation<
        DeleteHistoryItemApiResponse,
        DeleteHistoryItemApiArg
      >({
        query: queryArg => ({
          url: `/history/${encodeURIComponent(String(queryArg.itemId))}`,
          method: 'DELETE',
        }),
        invalidatesTags: ['history'],
      }),
      listHandoffs: build.query<ListHandoffsApiResponse, ListHandoffsApiArg>({
        query: queryArg => ({
          url: `/handoffs`,
          params: {
            cursor: queryArg.cursor,
            limit: queryArg.limit,
          },
        }),
        providesTags: ['handoffs'],
      }),
      reportHandoff: build.mutation<
        ReportHandoffApiResponse,
        ReportHandoffApiArg
      >({
        query: queryArg => ({
          url: `/handoffs`,
          method: 'POST',
          body: queryArg.handoffReport,
        }),
        invalidatesTags: ['handoffs'],
      }),
    }),
    overrideExisting: false,
  });
export { injectedRtkApi as hubApi };
export type GetHealthApiResponse = /** status 200 Successful Response */ Health;
export type GetHealthApiArg = void;
export type CheckReadinessApiResponse = unknown;
export type CheckReadinessApiArg = void;
export type SignUpApiResponse =
  /** status 200 Successful Response */ SignInResult;
export type SignUpApiArg = {
  signupRequest: SignupRequest;
};
export type LogInApiResponse =
  /** status 200 Successful Response */ SignInResult;
export type LogInApiArg = {
  loginRequest: LoginRequest;
};
export type RequestCodeApiResponse = unknown;
export type RequestCodeApiArg = {
  codeRequest: CodeRequest;
};
export type VerifyCodeApiResponse =
  /** status 200 Successful Response */ SignInResult;
export type VerifyCodeApiArg = {
  codeVerification: CodeVerification;
};
export type LogOutApiResponse = unknown;
export type LogOutApiArg = void;
export type GetAccountApiResponse =
  /** status 200 Successful Response */ Account;
export type GetAccountApiArg = void;
export type ConfirmEmailApiResponse =
  /** status 200 Successful Response */ Account;
export type ConfirmEmailApiArg = {
  emailConfirmation: EmailConfirmation;
};
export type ChangePasswordApiResponse =
  /** status 200 Successful Response */ Account;
export type ChangePasswordApiArg = {
  passwordChange: PasswordChange;
};
export type DeleteAccountApiResponse = unknown;
export type DeleteAccountApiArg = {
  identityProof: IdentityProof;
};
export type ListDevicesApiResponse =
  /** status 200 Successful Response */ DevicePage;
export type ListDevicesApiArg = {
  cursor?: string | null;
  limit?: number;
};
export type RenameDeviceApiResponse =
  /** status 200 Successful Response */ Device;
export type RenameDeviceApiArg = {
  deviceId: string;
  deviceRename: DeviceRename;
};
export type DeleteDeviceApiResponse = unknown;
export type DeleteDeviceApiArg = {
  deviceId: string;
};
export type DownloadFileApiResponse =
  | /** status 200 Successful Response */ Blob
  | /** status 206 Partial Content */ Blob;
export type DownloadFileApiArg = {
  /** `files:progress` reports will follow. */
  paced?: boolean;
  ticket?: string;
  range?: string;
};
export type UploadFileSegmentApiResponse =
  /** status 200 Successful Response */ FileUploadStatus;
export type UploadFileSegmentApiArg = {
  deviceId: string;
  uploadId: string;
  directory: string;
  offset: number;
  body: Blob;
};
export type ListJobsApiResponse =
  /** status 200 Successful Response */ AgentJobPage;
export type ListJobsApiArg = {
  status?: ('active' | 'finished') | null;
  cursor?: string | null;
  limit?: number;
};
export type CreateJobApiResponse =
  /** status 201 Successful Response */ AgentJob;
export type CreateJobApiArg = {
  jobCreation: JobCreation;
};
export type GetJobApiResponse = /** status 200 Successful Response */ AgentJob;
export type GetJobApiArg = {
  jobId: string;
};
export type DeleteJobApiResponse = unknown;
export type DeleteJobApiArg = {
  jobId: string;
};
export type ListJobStepsApiResponse =
  /** status 200 Successful Response */ AgentStepPage;
export type ListJobStepsApiArg = {
  jobId: string;
  afterSeq?: number | null;
  cursor?: string | null;
  limit?: number;
};
export type GetJobStepImageApiResponse = unknown;
export type GetJobStepImageApiArg = {
  jobId: string;
  seq: number;
};
export type ListTabsApiResponse =
  /** status 200 Successful Response */ BrowserTabPage;
export type ListTabsApiArg = {
  cursor?: string | null;
  limit?: number;
};
export type ReplaceTabsApiResponse = unknown;
export type ReplaceTabsApiArg = {
  tabList: TabList;
};
export type AppendTabApiResponse = unknown;
export type AppendTabApiArg = {
  tabInput: TabInput;
};
export type DeleteTabApiResponse = unknown;
export type DeleteTabApiArg = {
  tabId: string;
};
export type ListBookmarksApiResponse =
  /** status 200 Successful Response */ BookmarkPage;
export type ListBookmarksApiArg = {
  folder?: string | null;
  query?: string;
  url?: string | null;
  cursor?: string | null;
  limit?: number;
};
export type CreateBookmarkApiResponse =
  /** status 201 Successful Response */ Bookmark;
export type CreateBookmarkApiArg = {
  bookmarkInput: BookmarkInput;
};
export type ListBookmarkFoldersApiResponse =
  /** status 200 Successful Response */ BookmarkFolderPage;
export type ListBookmarkFoldersApiArg = {
  parent?: string;
  cursor?: string | null;
  limit?: number;
};
export type ImportBookmarksApiResponse =
  /** status 200 Successful Response */ BookmarkImportResult;
export type ImportBookmarksApiArg = {
  links: ImportedLink[];
};
export type DeleteBookmarkApiResponse = unknown;
export type DeleteBookmarkApiArg = {
  bookmarkId: string;
};
export type ListHistoryApiResponse =
  /** status 200 Successful Response */ HistoryPage;
export type ListHistoryApiArg = {
  query?: string;
  cursor?: string | null;
  limit?: number;
};
export type UploadHistoryApiResponse = unknown;
export type UploadHistoryApiArg = {
  historyUpload: HistoryUpload;
};
export type ClearHistoryApiResponse = unknown;
export type ClearHistoryApiArg = void;
export type DeleteHistoryItemApiResponse = unknown;
export type DeleteHistoryItemApiArg = {
  itemId: string;
};
export type ListHandoffsApiResponse =
  /** status 200 Successful Response */ HandoffPage;
export type ListHandoffsApiArg = {
  cursor?: string | null;
  limit?: number;
};
export type ReportHandoffApiResponse = unknown;
export type ReportHandoffApiArg = {
  handoffReport: HandoffReport;
};
export type Health = {
  version: string;
  protocolVersion: number;
  signupEnabled: boolean;
  codesEnabled: boolean;
};
export type ErrorBody = {
  code: string;
  message: string;
};
export type Account = {
  id: string;
  email: string;
  emailConfirmed: boolean;
  hasPassword: boolean;
  createdAt: string;
};
export type SignInResult = {
  token: string;
  user: Account;
};
export type SignupRequest = {
  email: string;
  password: string;
};
export type LoginRequest = {
  email: string;
  password: string;
  deviceName?: string | null;
};
export type CodeRequest = {
  email: string;
};
export type CodeVerification = {
  email: string;
  code: string;
  password?: string | null;
  discardPassword?: boolean;
  deviceName?: string | null;
};
export type EmailConfirmation = {
  code: string;
};
export type PasswordChange = {
  password?: string | null;
  code?: string | null;
  newPassword: string;
};
export type IdentityProof = {
  password?: string | null;
  code?: string | null;
};
export type DeviceKind = 'computer' | 'phone';
export type Capability =
  'files' | 'screenView' | 'screenControl' | 'terminal' | 'agent';
export type UnavailableCapability = {
  capability: Capability;
  reason: string;
};
export type Device = {
  id: string;
  userId: string;
  name: string;
  kind: DeviceKind;
  platform: string;
  capabilities: Capability[];
  unavailableCapabilities: UnavailableCapability[];
  online: boolean;
  lastSeenAt: string;
  createdAt: string;
};
export type DevicePage = {
  items: Device[];
  nextCursor: string | null;
};
export type DeviceRename = {
  name: string;
};
export type FileUploadStatus = {
  /** How many bytes the host has stored. */
  offset: number;
};
export type JobState =
  | 'queued'
  | 'running'
  | 'paused'
  | 'awaiting_input'
  | 'succeeded'
  | 'failed'
  | 'cancelled';
export type JobPromptKind = 'approval' | 'question';
export type JobPrompt = {
  kind: JobPromptKind;
  seq: number;
};
export type JobDecision = 'allow' | 'allow_everything' | 'deny';
export type JobReply = {
  promptSeq: number;
  decision: JobDecision;
  reason?: string;
};
export type JobFollowUp = {
  id: string;
  text: string;
};
export type JobFailureCode =
  | 'model_error'
  | 'step_limit'
  | 'work_dir_missing'
  | 'agent_unavailable'
  | 'client_restarted'
  | 'device_removed'
  | 'hub_refused'
  | 'internal_error';
export type JobFailure = {
  code: JobFailureCode;
  detail?: string;
};
export type AgentJob = {
  id: string;
  revision: number;
  userId: string;
  /** Null once the computer has been removed. */
  deviceId: string | null;
  /** The computer's name when the job was created. */
  deviceName: string;
  title: string;
  instruction: string;
  workDir: string | null;
  modelName: string | null;
  state: JobState;
  prompt: JobPrompt | null;
  /** The user's latest decision. */
  reply: JobReply | null;
  allowsEverything: boolean;
  /** Those that the model has not seen yet. */
  followUps: JobFollowUp[];
  failure: JobFailure | null;
  createdAt: string;
  finishedAt: string | null;
};
export type AgentJobPage = {
  items: AgentJob[];
  nextCursor: string | null;
};
export type JobCreation = {
  /** Repeating it returns the job that it first created. */
  requestId?: string;
  deviceId: string;
  instruction: string;
  workDir?: string | null;
};
export type JobStepKind =
  'thought' | 'action' | 'output' | 'screenshot' | 'message';
export type JobTool =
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
export type JobClickTarget = {
  x: number;
  y: number;
};
export type JobOutcome = 'succeeded' | 'failed' | 'denied';
export type AgentStep = {
  id: string;
  jobId: string;
  seq: number;
  kind: JobStepKind;
  text: string;
  at: string;
  tool?: JobTool | null;
  diff?: string | null;
  clickTarget?: JobClickTarget | null;
  /** Set on an action's last output step. */
  outcome?: JobOutcome | null;
  durationMs?: number | null;
  /** Set on a message that the user wrote. */
  followUpId?: string | null;
  /** The screenshot's hub path. */
  imageRef?: string | null;
  imageAspectRatio?: number | null;
};
export type AgentStepPage = {
  items: AgentStep[];
  nextCursor: string | null;
};
export type BrowserTab = {
  id: string;
  deviceId: string;
  url: string;
  title: string;
  order: number;
  updatedAt: string;
};
export type BrowserTabPage = {
  items: BrowserTab[];
  nextCursor: string | null;
};
export type TabInput = {
  url: string;
  title?: string;
};
export type TabList = {
  tabs: TabInput[];
};
export type Bookmark = {
  id: string;
  title: string;
  url: string;
  folder: string | null;
  importedAt: string;
};
export type BookmarkPage = {
  items: Bookmark[];
  nextCursor: string | null;
};
export type BookmarkInput = {
  url: string;
  title?: string;
  folder?: string | null;
};
export type BookmarkFolder = {
  path: string;
  name: string;
};
export type BookmarkFolderPage = {
  items: BookmarkFolder[];
  nextCursor: string | null;
};
export type BookmarkImportResult = {
  addedCount: number;
  skippedCount: number;
};
export type ImportedLink = {
  url: string;
  title?: string;
  folder?: string | null;
};
export type HistoryItem = {
  id: string;
  url: string;
  title: string;
  visitedAt: string;
};
export type HistoryPage = {
  items: HistoryItem[];
  nextCursor: string | null;
};
export type HistoryVisit = {
  url: string;
  title?: string;
  visitedAt: string;
};
export type HistoryUpload = {
  visits: HistoryVisit[];
};
export type HandoffKind = 'url' | 'file' | 'terminal' | 'job';
export type Handoff = {
  fromDeviceId: string;
  kind: HandoffKind;
  ref: string;
  title: string;
  deviceId: string | null;
  updatedAt: string;
};
export type HandoffPage = {
  items: Handoff[];
  nextCursor: string | null;
};
export type HandoffReport = {
  reportId: string;
  kind: HandoffKind;
  ref: string;
  title?: string;
  deviceId?: string | null;
};
export const {
  useGetHealthQuery,
  useLazyGetHealthQuery,
  useCheckReadinessQuery,
  useLazyCheckReadinessQuery,
  useSignUpMutation,
  useLogInMutation,
  useRequestCodeMutation,
  useVerifyCodeMutation,
  useLogOutMutation,
  useGetAccountQuery,
  useLazyGetAccountQuery,
  useConfirmEmailMutation,
  useChangePasswordMutation,
  useDeleteAccountMutation,
  useListDevicesQuery,
  useLazyListDevicesQuery,
  useRenameDeviceMutation,
  useDeleteDeviceMutation,
  useDownloadFileQuery,
  useLazyDownloadFileQuery,
  useUploadFileSegmentMutation,
  useListJobsQuery,
  useLazyListJobsQuery,
  useCreateJobMutation,
  useGetJobQuery,
  useLazyGetJobQuery,
  useDeleteJobMutation,
  useListJobStepsQuery,
  useLazyListJobStepsQuery,
  useGetJobStepImageQuery,
  useLazyGetJobStepImageQuery,
  useListTabsQuery,
  useLazyListTabsQuery,
  useReplaceTabsMutation,
  useAppendTabMutation,
  useDeleteTabMutation,
  useListBookmarksQuery,
  useLazyListBookmarksQuery,
  useCreateBookmarkMutation,
  useListBookmarkFoldersQuery,
  useLazyListBookmarkFoldersQuery,
  useImportBookmarksMutation,
  useDeleteBookmarkMutation,
  useListHistoryQuery,
  useLazyListHistoryQuery,
  useUploadHistoryMutation,
  useClearHistoryMutation,
  useDeleteHistoryItemMutation,
  useListHandoffsQuery,
  useLazyListHandoffsQuery,
  useReportHandoffMutation,
} = injectedRtkApi;
