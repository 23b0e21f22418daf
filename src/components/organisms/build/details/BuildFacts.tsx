import { router } from 'expo-router';
import Copy from 'lucide-react-native/icons/copy';
import FileText from 'lucide-react-native/icons/file-text';
import GitCommitHorizontal from 'lucide-react-native/icons/git-commit-horizontal';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import Sparkles from 'lucide-react-native/icons/sparkles';
import { useTranslation } from 'react-i18next';

import { Icon } from '@/components/atoms/Icon';
import { IconButton } from '@/components/atoms/IconButton';
import { Row } from '@/components/molecules/Row';
import { RowGroup } from '@/components/molecules/RowGroup';
import { useServices } from '@/hooks/useServices';
import { routes } from '@/routes';
import type { BuildFailure } from '@/services/build/BuildFailure';
import type { BuildRecord } from '@/services/build/BuildRecord';

import { useCopyText } from '../../common/useCopyText';
import { useErrorToast } from '../../common/useErrorToast';
import { getLogRoute, joinLabels } from '../buildLabels';

type Props = { record: BuildRecord };

const SHORT_HASH_LENGTH = 7;

export function BuildFacts({ record }: Props) {
  const { t } = useTranslation('build');
  const { builds } = useServices();
  const copyText = useCopyText();
  const showError = useErrorToast();
  const { failure, keyAlias, keySha256, git, logSummary } = record;

  const copyPrompt = (failure: BuildFailure) =>
    builds
      .createFailurePrompt(record, failure)
      .then((prompt) => copyText(prompt, t('details.promptCopied')), showError);

  const logSize = joinLabels([
    logSummary && t('log.lineCount', { count: logSummary.lineCount }),
    logSummary && logSummary.warningCount > 0 && t('log.warningCount', { count: logSummary.warningCount }),
  ]);

  return (
    <RowGroup>
      {failure && (
        <Row
          icon={Sparkles}
          title={t('details.copyPrompt')}
          subtitle={t('details.copyPromptHint')}
          accessory={<Icon icon={Copy} color="textTertiary" />}
          onPress={() => copyPrompt(failure)}
        />
      )}
      {keySha256 !== null && (
        <Row
          icon={ShieldCheck}
          iconTone="success"
          title={
            keyAlias === null ? t('details.signedWithDebugKey') : t('details.signedWith', { alias: keyAlias })
          }
          subtitle={t('details.fingerprint', { value: `${keySha256.slice(0, 9)}…${keySha256.slice(-6)}` })}
          trailing={
            <IconButton
              icon={Copy}
              size="small"
              color="textTertiary"
              label={t('details.copyFingerprint')}
              onPress={() => copyText(keySha256)}
            />
          }
        />
      )}
      {git && (
        <Row
          icon={GitCommitHorizontal}
          title={git.headCommit?.subject ?? t('details.noCommit')}
          subtitle={joinLabels([
            git.branchName,
            git.headCommit?.hash.slice(0, SHORT_HASH_LENGTH),
            git.changeCount > 0 && t('details.uncommitted'),
          ])}
          numberOfLines={2}
          hasChevron
          onPress={() => router.navigate(routes.projectPage(record.projectId, 'git'))}
        />
      )}
      <Row
        icon={FileText}
        title={t('log.title')}
        subtitle={failure && logSummary ? t('log.firstError') : logSize}
        hasChevron
        onPress={() => router.navigate(getLogRoute(record.id))}
      />
    </RowGroup>
  );
}
