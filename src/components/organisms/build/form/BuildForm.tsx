import { router } from 'expo-router';
import Hammer from 'lucide-react-native/icons/hammer';
import History from 'lucide-react-native/icons/history';
import type { ComponentProps } from 'react';
import { useTranslation } from 'react-i18next';

import { IconButton } from '@/components/atoms/IconButton';
import { ActionBar } from '@/components/molecules/ActionBar';
import { Field } from '@/components/molecules/Field';
import { RowGroup } from '@/components/molecules/RowGroup';
import { SegmentedControl } from '@/components/molecules/SegmentedControl';
import { DetailScreen } from '@/components/templates/DetailScreen';
import { useBuildChecks } from '@/hooks/useBuildForm';
import { useBuildJobs, useLatestBuild } from '@/hooks/useBuilds';
import { useFormatters } from '@/hooks/useFormatters';
import { routes } from '@/routes';
import { BUILD_FORMATS, BUILD_MODES } from '@/services/build/BuildOptions';
import { getDurationMs } from '@/services/build/BuildRecord';

import { joinLabels } from '../buildLabels';
import { useBuildActions } from '../useBuildActions';
import { AdvancedOptions } from './AdvancedOptions';
import { BuildCheckList } from './BuildCheckList';
import type { BuildFormState } from './BuildFormState';
import { describeCheck } from './describeCheck';
import { FlavorRow } from './FlavorRow';
import { SigningKeyRow } from './SigningKeyRow';

type Props = { form: BuildFormState };

export function BuildForm({ form }: Props) {
  const { project, options, choices, updateOptions } = form;
  const { mode, format } = options;
  const { t } = useTranslation('build');
  const { startBuild } = useBuildActions();
  const checkState = useBuildChecks(project, options);
  const blockingCheck = checkState.checks.find(({ severity }) => severity === 'blocking');
  const durationCaption = useDurationCaption(form);

  const action: ComponentProps<typeof ActionBar>['action'] = {
    label: t(`form.submit.${mode}.${format}`),
    icon: Hammer,
    isDisabled: blockingCheck !== undefined,
    onPress: () => startBuild(project.id, options),
  };

  return (
    <DetailScreen
      title={t('form.title')}
      subtitle={joinLabels([project.name, choices.version])}
      actions={
        <IconButton
          icon={History}
          label={t('form.history')}
          onPress={() => router.navigate(routes.projectPage(project.id, 'builds'))}
        />
      }
      actionBar={
        <ActionBar
          action={action}
          caption={blockingCheck ? describeCheck(blockingCheck, t).title : durationCaption}
          captionColor={blockingCheck ? 'danger' : 'textTertiary'}
        />
      }
    >
      <Field label={t('form.mode')} hint={t(`form.modeHints.${mode}`)}>
        <SegmentedControl
          label={t('form.mode')}
          options={BUILD_MODES.map((value) => ({ value, label: t(`modes.${value}`) }))}
          value={mode}
          onChange={(value) => updateOptions({ mode: value })}
        />
      </Field>
      <Field label={t('form.format')} hint={t(`form.formatHints.${format}`)}>
        <SegmentedControl
          label={t('form.format')}
          options={BUILD_FORMATS.map((value) => ({ value, label: t(`formats.${value}`) }))}
          value={format}
          onChange={(value) => updateOptions({ format: value })}
        />
      </Field>
      <RowGroup>
        <SigningKeyRow form={form} />
        <FlavorRow form={form} />
      </RowGroup>
      <BuildCheckList form={form} {...checkState} />
      <AdvancedOptions form={form} />
    </DetailScreen>
  );
}

function useDurationCaption({ project, options: { mode, format, flavor } }: BuildFormState): string {
  const { t } = useTranslation('build');
  const { formatDuration } = useFormatters();
  const hasActiveBuild = useBuildJobs().length > 0;
  const { data: lastBuild } = useLatestBuild({
    projectId: project.id,
    status: 'succeeded',
    mode,
    format,
    flavor,
  });
  const durationMs = lastBuild ? getDurationMs(lastBuild) : null;
  if (hasActiveBuild) return t('form.willWait');
  return durationMs === null
    ? t('form.firstBuild')
    : t('form.lastDuration', { duration: formatDuration(durationMs) });
}
