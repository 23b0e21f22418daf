import { useTranslation } from 'react-i18next';

import type { ManifestIssue } from '@/services/pubspec/manifestFields';

/** Returns a function that words the message of a manifest schema's issue. */
export function useIssueMessage(): (issue: string) => string {
  const { t } = useTranslation('manifest');
  return (issue) => t(`issues.${issue as ManifestIssue}`);
}
