export const signIn = {
  title: 'Sign in',
  tagline: 'Your whole working day, in one app.',
  workspaceCode: 'Workspace code',
  email: 'E-mail',
  password: 'Password',
  server: 'Server address',
  serverHint: 'Your administrator or your invite has it, such as https://work.example.com.',
  serverInvalid: 'Enter an address, such as https://work.example.com.',
  serverTrouble: {
    silent:
      'Nothing answers at %{host}. Check the spelling, and whether you need your company’s network or VPN.',
    other: 'Something answers at %{host}, but it is not Groupware. Check the address.',
    down: 'The server at %{host} is not running just now. Try again, or tell your administrator.',
    untrusted:
      'This phone does not trust the certificate of %{host}. It may have expired, be for another name, or come from your company’s own authority. Tell your administrator.',
    httpOnly: 'This server has no encryption. To use it anyway, enter http://%{host}.',
    httpRefused:
      'Nothing answers at http://%{host}, and this app may be barred from addresses without encryption. Ask your administrator for one that starts with https://.',
    numeric:
      'Nothing answers with encryption at %{host}, and this app needs it. Ask your administrator for an address that starts with https://.',
  },
  serverUnset: 'Set the server address',
  serverIs: 'Server: %{server}',
  secondFactor: 'Second factor',
  code: 'Six-digit code',
  recoveryCode: 'Recovery code',
  useRecovery: 'Use a recovery code',
  verify: 'Verify',
  triesLeft: { one: '1 try left', other: '%{count} tries left' },
  startAgain: 'Start again',
  lockedTitle: 'Sign-in is locked',
  tryAgainAt: {
    one: 'Try again at %{time} (in 1 minute)',
    other: 'Try again at %{time} (in %{count} minutes)',
  },
  lockedMessage:
    'There were too many wrong codes. An administrator can unlock it sooner, and this screen then opens by itself.',
  clocksDiffer: {
    one: 'This device’s clock and the server’s are about a minute apart, so authenticator codes may be refused. Set this one automatically; if it is right, the server’s needs setting.',
    other:
      'This device’s clock and the server’s are about %{count} minutes apart, so authenticator codes may be refused. Set this one automatically; if it is right, the server’s needs setting.',
  },
  endedBecause: {
    policy:
      'You were signed out because your company now requires a second factor. Sign in to set one up.',
    ended: 'You were signed out because this device’s session was ended.',
    password: 'You were signed out because your password was changed.',
    reset: 'You were signed out because an administrator reset your second factor.',
    expired: 'You were signed out because your session expired.',
    replaced:
      'You were signed out because the connection broke just as the server accepted your password or code. Any factor that you were setting up is now active.',
    unknown: 'Your session has ended. Sign in again.',
  },
  accountExists: 'Your account is ready. Sign in with the password that you chose.',
  requiredBy: '%{company} requires a second factor.',
  onlyEmail:
    'With e-mail as your only factor, signing in after a password reset by e-mail will take a recovery code. Keep yours safe.',
  resetNeedsRecovery:
    'E-mail is your only second factor, so your next sign-in will take a recovery code. If you have none, ask an administrator for a password link instead.',
  afterMailedReset:
    'Your password was just reset by e-mail, so the same mailbox cannot give the code as well. Use a recovery code, or ask an administrator for a password link.',
  prompts: {
    totp: 'Enter the code from your authenticator app.',
    sms: 'Your code comes by SMS.',
    email: 'Your code comes by e-mail.',
    recovery: 'Enter one of the recovery codes that you saved. Each works once.',
  },
  sentTo: 'Enter the code that we sent to %{destination}',
  expiresIn: 'Expires in %{time}',
  codeExpired: 'This code has expired.',
  resend: 'Send a new code',
  resendIn: 'New code in %{time}',
  otherMethod: 'Use another method',
  noMethod:
    'None of your methods can be used just now. Use a recovery code, or ask an administrator.',
  recoveryOnly:
    'After so many wrong codes, only a recovery code or an administrator’s reset lets you in.',
  chooseFactor: 'Choose how you will get your sign-in codes.',
  newPasswordNeeded: 'Someone who knew your password kept guessing codes. Choose a new one.',
  newPassword: 'New password',
  forgot: 'Forgot password',
  sendLink: 'Send link',
  resetMailed: 'If there is such an account, a link is on its way. It works for 30 minutes.',
  resetByAdmin: 'This server sends no mail. Ask an administrator for a password link.',
  passwordWasReset: 'Password saved. Sign in with it.',
  linkTitle: 'Your link',
  links: {
    password: 'Choose a new password',
    enroll: 'Set up a new second factor',
    email: 'Confirm your address',
  },
  linkSignedIn: 'You are signed in as %{email}. To use this link, sign out first.',
  useAddress: 'Sign in with this address from now on',
  emailChanged: 'Your sign-in e-mail is changed',
};
