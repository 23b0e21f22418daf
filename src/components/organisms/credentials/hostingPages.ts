/** Where well-known hosts let a user create a token or add a public key. */
export const hostingPages = new Map([
  [
    'github.com',
    {
      tokenUrl: 'https://github.com/settings/tokens/new?scopes=repo&description=Pipit',
      sshKeyUrl: 'https://github.com/settings/ssh/new',
    },
  ],
  [
    'gitlab.com',
    {
      tokenUrl: 'https://gitlab.com/-/user_settings/personal_access_tokens',
      sshKeyUrl: 'https://gitlab.com/-/user_settings/ssh_keys',
    },
  ],
  [
    'bitbucket.org',
    {
      tokenUrl: 'https://id.atlassian.com/manage-profile/security/api-tokens',
      sshKeyUrl: 'https://bitbucket.org/account/settings/ssh-keys/',
    },
  ],
  [
    'codeberg.org',
    {
      tokenUrl: 'https://codeberg.org/user/settings/applications',
      sshKeyUrl: 'https://codeberg.org/user/settings/keys',
    },
  ],
]);

export const DEFAULT_HOST = 'github.com';
