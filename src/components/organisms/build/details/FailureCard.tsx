import { useTranslation } from 'react-i18next';

import { CodeBlock } from '@/components/molecules/CodeBlock';
import { Notice } from '@/components/molecules/Notice';
import type { BuildFailure } from '@/services/build/BuildFailure';
import type { BuildRecord } from '@/services/build/BuildRecord';
import { describeFailure } from '@/services/build/describeFailure';

import { useFailureRemedy } from './useFailureRemedy';

type Props = { record: BuildRecord; failure: BuildFailure };

export function FailureCard({ record, failure }: Props) {
  const { t } = useTranslation('build');
  const remedy = useFailureRemedy(record, failure);
  const { title, message, output } = describeFailure(failure, t);

  return (
    <Notice tone="danger" title={title} message={message} action={remedy}>
      {output ? <CodeBlock code={output} /> : null}
      {'excerpt' in failure && failure.excerpt && (
        <CodeBlock {...failure.excerpt} highlightedLineNumber={failure.location?.lineNumber} />
      )}
    </Notice>
  );
}
