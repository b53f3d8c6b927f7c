// Generated from server/openapi.json by `npm run generate`.
import { baseApi as api } from '../base-api';
export const addTagTypes = ['health', 'auth', 'account', 'devices'] as const;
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
} = injectedRtkApi;
