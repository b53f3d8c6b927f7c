export const authStrings = {
  'auth.appName': 'Reachdeck',
  'auth.tagline': 'Your computers, from your phone.',
  'auth.email': 'Email',
  'auth.emailInvalid': 'Enter your email address, like you@example.com',
  'auth.password': 'Password',
  'auth.passwordMissing': 'Enter your password',
  'auth.passwordTooShort': 'Use at least {{minLength}} characters',
  'auth.passwordHint': 'At least {{minLength}} characters',
  'auth.signIn': 'Sign in',
  'auth.signUp': 'Create account',
  'auth.signUpPrompt': 'New here?',
  'auth.signUpLink': 'Create an account',
  'auth.signInPrompt': 'Have an account?',
  'auth.signInLink': 'Sign in instead',
  'auth.requestCode': 'Email me a code',
  'auth.revoked.title': 'You were signed out',
  'auth.revoked.detail': 'This phone was removed, or the password changed.',

  'auth.code.title': 'Check your email',
  'auth.code.header': 'Sign in with a code',
  'auth.code.message':
    'If {{email}} has an account, a six-digit code is on its way. It works for 10 minutes.',
  'auth.code.label': 'Six-digit code',
  'auth.code.resend': 'Send a new code',
  'auth.code.resent': 'A new code is on its way',

  'auth.choice.title': 'Did you create this account?',
  'auth.choice.message':
    'This address hasn’t been confirmed yet, so someone else could have signed up with it. If it was you, enter your password and nothing changes.',
  'auth.choice.keep': 'Continue with password',
  'auth.choice.discard': 'Continue without it',
  'auth.choice.discardDetail':
    'This turns off the password and signs out every other device. No device or data is deleted.',

  'auth.hub.section': 'Hub',
  'auth.hub.edit': 'Change hub, {{host}}, {{status}}',
  'auth.hub.field': 'Hub URL',
  'auth.hub.placeholder': 'hub.example.com',
  'auth.hub.explanation':
    'Your hub connects your devices. Your files, screens and history go nowhere else.',
  'auth.hub.test': 'Test',
  'auth.hub.useDefault': 'Use the default hub',
  'auth.hub.checking': 'Checking…',
  'auth.hub.connected': 'Connected · version {{version}}',
  'auth.hub.required': 'Connect to a hub below first',
  'auth.hub.invalid': 'Enter an address like hub.example.com',
  'auth.hub.insecure': 'The address must use https, except for localhost',
  'auth.hub.address.title': 'Hub unreachable',
  'auth.hub.address.detail':
    'Nothing answered at this address. Check it, and your connection.',
  'auth.hub.certificate.title': 'Hub unreachable',
  'auth.hub.certificate.detail':
    'This phone doesn’t trust the server’s certificate. It may be self-signed, expired or for another name.',
  'auth.hub.server.title': 'Hub unreachable',
  'auth.hub.server.detail':
    'The server answered with an error. The hub behind it may be stopped.',
  'auth.hub.incompatible.title': 'Not a compatible hub',
  'auth.hub.incompatible.detail':
    'A server answered, but it isn’t a Reachdeck hub. Check the address and its path.',
  'auth.hub.websocket.title': 'Live connection blocked',
  'auth.hub.websocket.detail':
    'The hub answered, but its WebSocket didn’t open. A proxy in front of it must allow WebSocket upgrades.',

  'error.wrong_credentials': 'Wrong credentials',
  'error.email_taken': 'This email already has an account. Sign in instead.',
  'error.signup_closed': 'This hub isn’t accepting new accounts.',
  'error.codes_unavailable': 'This hub can’t send email. Use your password.',
} as const;
