import { useTranslation } from 'react-i18next';

import { useServices } from '@/hooks/useServices';
import { gitArgs } from '@/services/git/gitArgs';
import { type Identity, identitySchema } from '@/services/git/gitInputs';

import type { Explanation } from './InfoButton';
import { useFormDialog } from './useFormDialog';

function getIdentityExplanation({ name, email }: Identity): Explanation {
  return {
    term: 'identity',
    commands: [gitArgs.setIdentityField('name', name), gitArgs.setIdentityField('email', email)],
  };
}

/** Returns a function that asks for the commit author's name and email. It resolves to whether they were saved. */
export function useIdentityDialog(): () => Promise<boolean> {
  const { changes } = useServices().git;
  const { t } = useTranslation('git');
  const openFormDialog = useFormDialog();

  return async () => {
    const identity = await openFormDialog({
      title: t('identity.title'),
      message: t('identity.message'),
      confirmLabel: t('identity.save'),
      schema: identitySchema,
      initialValues: (await changes.getIdentity()) ?? { name: '', email: '' },
      fields: [
        { name: 'name', label: t('identity.name'), autoFocus: true, autoComplete: 'name' },
        { name: 'email', label: t('identity.email'), isCode: true, keyboardType: 'email-address' },
      ],
      getExplanation: getIdentityExplanation,
    });
    if (identity) await changes.setIdentity(identity);
    return identity !== null;
  };
}
