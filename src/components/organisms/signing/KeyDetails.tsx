import KeyRound from 'lucide-react-native/icons/key-round';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { IconCircle } from '@/components/atoms/IconCircle';
import { Text } from '@/components/atoms/Text';
import { CodeBlock } from '@/components/molecules/CodeBlock';
import { Field } from '@/components/molecules/Field';
import { FigureStrip } from '@/components/molecules/FigureStrip';
import { Section } from '@/components/molecules/Section';
import { useFormatters } from '@/hooks/useFormatters';
import type { SigningKey } from '@/services/signing/SigningKey';
import { createStyles } from '@/theme/createStyles';

import { useCopyText } from '../common/useCopyText';
import { KeyBadge } from './KeyBadge';
import { KeyNotice } from './KeyNotice';
import { LinkedProjects } from './LinkedProjects';

type Props = { signingKey: SigningKey };

export function KeyDetails({ signingKey }: Props) {
  const { t } = useTranslation('signing');
  const styles = useStyles();
  const { formatDate } = useFormatters();
  const copyText = useCopyText();
  const fingerprints = [
    { name: 'SHA-256', value: signingKey.sha256 },
    { name: 'SHA-1', value: signingKey.sha1 },
  ];

  return (
    <>
      <View style={styles.hero}>
        <IconCircle icon={KeyRound} tone="highlight" size={72} />
        <View style={styles.heroText}>
          <Text role="heading" variant="title">
            {signingKey.alias}
          </Text>
          <Text variant="callout" color="textTertiary">
            {signingKey.certCN}
          </Text>
          <KeyBadge signingKey={signingKey} />
        </View>
      </View>
      <FigureStrip
        figures={[
          { label: t('details.validUntil'), value: formatDate(signingKey.validUntil) },
          { label: t('details.algorithm'), value: signingKey.algorithm },
          { label: t('details.format'), value: signingKey.storeType },
        ]}
      />
      <KeyNotice signingKey={signingKey} />
      <LinkedProjects signingKey={signingKey} />
      <Section title={t('details.fingerprints')}>
        <Text variant="caption" color="textTertiary">
          {t('details.fingerprintsHint')}
        </Text>
        {fingerprints.map(({ name, value }) => (
          <Field key={name} label={name}>
            <CodeBlock
              code={wrapFingerprint(value)}
              copyLabel={t('details.copy', { name })}
              onCopy={() => copyText(value)}
            />
          </Field>
        ))}
      </Section>
    </>
  );
}

/** Eight bytes a line, so that no line breaks inside a byte. */
function wrapFingerprint(fingerprint: string): string {
  return fingerprint.replace(/(?:..:){8}/g, '$&\n');
}

const useStyles = createStyles(({ spacing }) => ({
  hero: { flexDirection: 'row', alignItems: 'center', gap: spacing.lg },
  heroText: { flex: 1, gap: spacing.xs },
}));
