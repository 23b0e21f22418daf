import { router, useNavigation } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';

import { useErrorToast } from '@/components/organisms/common/useErrorToast';
import { useAuthenticationRecovery } from '@/components/organisms/credentials/useAuthenticationRecovery';
import { useAppDirectoryChoice } from '@/components/organisms/projects/useAppDirectoryChoice';
import { useToast } from '@/components/overlays/useToast';
import { useErrorMessage } from '@/hooks/useErrorMessage';
import { useServices } from '@/hooks/useServices';
import { routes } from '@/routes';
import { isCancellation } from '@/services/core/cancellation';
import type { CloneRequest } from '@/services/git/GitCloner';

/** A clone continues when the user leaves its screen, and then reports its end in a toast. */
export function useCloneAction() {
  const { cloner } = useServices().git;
  const { t } = useTranslation('git');
  const navigation = useNavigation();
  const toast = useToast();
  const showError = useErrorToast();
  const getErrorMessage = useErrorMessage();
  const chooseAppDirectory = useAppDirectoryChoice();
  const withAuthenticationRecovery = useAuthenticationRecovery();
  const [failureMessage, setFailureMessage] = useState<string | null>(null);

  async function cloneAndOpen(request: CloneRequest) {
    const project = await cloner.cloneProject(request, chooseAppDirectory);
    if (!project) return;
    toast.success(t('clone.done', { name: project.name }));
    if (navigation.isFocused()) router.replace(routes.workspace(project.id));
  }

  async function cloneProject(request: CloneRequest) {
    Keyboard.dismiss();
    setFailureMessage(null);
    try {
      await withAuthenticationRecovery(() => cloneAndOpen(request));
    } catch (error) {
      if (navigation.isFocused() && !isCancellation(error)) setFailureMessage(getErrorMessage(error));
      else showError(error);
    }
  }

  return { cloneProject, failureMessage };
}
