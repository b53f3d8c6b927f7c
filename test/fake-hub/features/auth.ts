import { HubError } from '../../../src/api/hub-error';
import type { Schemas } from '../../../src/api/types';
import type { FakeHub } from '../fake-hub';

const PUBLIC = { isPublic: true };

function requireCredentials(areCorrect: boolean): void {
  if (!areCorrect) {
    throw new HubError('wrong_credentials', 'Wrong credentials');
  }
}

export function installAuth(hub: FakeHub): void {
  const { account } = hub;

  function createSignInResult(): Schemas['SignInResult'] {
    return { token: hub.createSession().token, user: account };
  }

  function requireProof({ password, code }: Schemas['IdentityProof']): void {
    requireCredentials(password === hub.password || code === hub.code);
  }

  hub.addRoute('GET /health', () => hub.health, PUBLIC);
  hub.addRoute<Schemas['SignupRequest']>(
    'POST /auth/signup',
    ({ body }) => {
      if (body.email === account.email) {
        throw new HubError('email_taken', 'This email already has an account');
      }
      Object.assign(account, { email: body.email, emailConfirmed: false });
      hub.password = body.password;
      return createSignInResult();
    },
    PUBLIC,
  );
  hub.addRoute<Schemas['LoginRequest']>(
    'POST /auth/login',
    ({ body }) => {
      requireCredentials(
        body.email === account.email && body.password === hub.password,
      );
      return createSignInResult();
    },
    PUBLIC,
  );
  hub.addRoute('POST /auth/code/request', () => undefined, PUBLIC);
  hub.addRoute<Schemas['CodeVerification']>(
    'POST /auth/code/verify',
    ({ body }) => {
      requireCredentials(
        body.email === account.email && body.code === hub.code,
      );
      if (body.discardPassword) {
        account.hasPassword = false;
        hub.revokeSessions(() => true);
      } else if (body.password) {
        requireCredentials(body.password === hub.password);
      } else if (!account.emailConfirmed) {
        throw new HubError(
          'password_choice_required',
          'Enter or discard the password',
        );
      }
      account.emailConfirmed = true;
      return createSignInResult();
    },
    PUBLIC,
  );
  hub.addRoute('POST /auth/logout', ({ session }) =>
    hub.revokeSessions(other => other === session),
  );

  hub.addRoute('GET /account', () => account);
  hub.addRoute<Schemas['EmailConfirmation']>(
    'POST /account/confirm',
    ({ body }) => {
      requireProof(body);
      return Object.assign(account, { emailConfirmed: true });
    },
  );
  hub.addRoute<Schemas['PasswordChange']>(
    'POST /account/password',
    ({ body, session }) => {
      requireProof(body);
      hub.password = body.newPassword;
      hub.revokeSessions(other => other !== session);
      return Object.assign(account, { hasPassword: true });
    },
  );
  hub.addRoute<Schemas['IdentityProof']>('POST /account/delete', ({ body }) => {
    requireProof(body);
    hub.devices.clear();
    hub.revokeSessions(() => true);
  });
}
