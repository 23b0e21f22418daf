import { revalidateLogic, useForm, useSelector } from '@tanstack/react-form';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { Switch } from '@/components/atoms/Switch';
import { ActionBar } from '@/components/molecules/ActionBar';
import { FormTextField } from '@/components/molecules/FormTextField';
import { Notice } from '@/components/molecules/Notice';
import { Row } from '@/components/molecules/Row';
import { RowGroup } from '@/components/molecules/RowGroup';
import { FormScreen } from '@/components/templates/FormScreen';
import { useTransfer } from '@/hooks/useGit';
import { useIsOnline } from '@/hooks/useIsOnline';
import { gitArgs } from '@/services/git/gitArgs';
import { CLONE_TRANSFER_KEY } from '@/services/git/GitCloner';
import { type GitIssue, remoteUrlSchema } from '@/services/git/gitInputs';
import { parseRemoteUrl } from '@/services/git/remoteUrl';

import { CloneCredentialRow } from './CloneCredentialRow';
import { InfoButton } from './InfoButton';
import { termIcons } from './terms';
import { TransferCard } from './TransferCard';
import { useCloneAction } from './useCloneAction';
import { EXAMPLE_REMOTE_URL, getShownUrl } from './useRemoteDialogs';

const formSchema = z.object({ url: remoteUrlSchema });

export function CloneScreen() {
  const { t } = useTranslation(['git', 'common']);
  const isOnline = useIsOnline();
  const transfer = useTransfer(CLONE_TRANSFER_KEY);
  const { cloneProject, failureMessage } = useCloneAction();
  const [credentialId, setCredentialId] = useState<string | null>(null);
  const [hasSubmodules, setHasSubmodules] = useState(true);
  const form = useForm({
    defaultValues: { url: '' },
    validationLogic: revalidateLogic(),
    validators: { onDynamic: formSchema },
    onSubmit: ({ value }) => cloneProject({ url: value.url, credentialId, hasSubmodules }),
  });
  const url = useSelector(form.store, ({ values }) => values.url);
  const location = parseRemoteUrl(remoteUrlSchema.safeParse(url).data ?? '');
  const isBusy = transfer !== undefined;
  const resource = location?.host ?? t('clone.repository');

  return (
    <FormScreen
      title={t('clone.title')}
      actionBar={
        <ActionBar
          action={{
            label: t('clone.action'),
            icon: termIcons.clone,
            isBusy,
            isDisabled: !isOnline,
            onPress: () => form.handleSubmit(),
          }}
          caption={isOnline ? undefined : t('common:errors.offline', { resource })}
          captionColor="warning"
        >
          <InfoButton term="clone" commands={[gitArgs.clone(getShownUrl(url), { hasSubmodules })]} />
        </ActionBar>
      }
    >
      <form.Field name="url">
        {(field) => (
          <FormTextField
            isCode
            autoFocus
            field={field}
            label={t('clone.url')}
            hint={t('clone.urlHint')}
            placeholder={EXAMPLE_REMOTE_URL}
            keyboardType="url"
            readOnly={isBusy}
            formatError={(issue) => t(`issues.${issue as GitIssue}`)}
          />
        )}
      </form.Field>
      {transfer && <TransferCard transferKey={CLONE_TRANSFER_KEY} transfer={transfer} />}
      {failureMessage !== null && <Notice tone="danger" title={t('clone.failed')} message={failureMessage} />}
      <RowGroup>
        <CloneCredentialRow
          location={location}
          credentialId={credentialId}
          isDisabled={isBusy}
          onChange={setCredentialId}
        />
        <Row
          icon={termIcons.initialize}
          title={t('clone.submodules')}
          subtitle={t('clone.submodulesHint')}
          trailing={
            <Switch
              label={t('clone.submodules')}
              value={hasSubmodules}
              isDisabled={isBusy}
              onChange={setHasSubmodules}
            />
          }
        />
      </RowGroup>
    </FormScreen>
  );
}
