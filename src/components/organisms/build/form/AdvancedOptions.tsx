import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import FileCode from 'lucide-react-native/icons/file-code';
import MemoryStick from 'lucide-react-native/icons/memory-stick';
import Plus from 'lucide-react-native/icons/plus';
import Variable from 'lucide-react-native/icons/variable';
import X from 'lucide-react-native/icons/x';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Icon } from '@/components/atoms/Icon';
import { IconButton } from '@/components/atoms/IconButton';
import { Text } from '@/components/atoms/Text';
import { Row } from '@/components/molecules/Row';
import { RowGroup } from '@/components/molecules/RowGroup';
import { useDialogs } from '@/components/overlays/useDialogs';
import { useMenu } from '@/components/overlays/useMenu';
import { useHeapRange } from '@/hooks/useBuildForm';
import { PressableScale } from '@/motion/PressableScale';
import { dartDefineSchema, DEFAULT_ENTRY_FILE, splitDartDefine } from '@/services/build/BuildOptions';
import { createStyles } from '@/theme/createStyles';

import type { BuildFormState } from './BuildFormState';

type Props = { form: BuildFormState };

const AUTOMATIC_HEAP = 0;

export function AdvancedOptions({ form: { options, choices, updateOptions } }: Props) {
  const { t } = useTranslation('build');
  const styles = useStyles();
  const menu = useMenu();
  const dialogs = useDialogs();
  const heapRange = useHeapRange();
  const { entryFile, dartDefines, heapMb } = options;
  // An option that changes the build is never out of sight.
  const [isExpanded, setIsExpanded] = useState(
    entryFile !== DEFAULT_ENTRY_FILE || dartDefines.length > 0 || heapMb !== null,
  );
  const formatHeap = (sizeMb: number | null) =>
    sizeMb === null
      ? t('form.heapAutomatic', { heapMb: heapRange?.defaultMb ?? '…' })
      : t('form.heapSize', { heapMb: sizeMb });

  async function pickEntryFile() {
    const items = choices.entryFiles.map((path) => ({ value: path, label: path }));
    const value = await menu.open({ title: t('form.entryFile'), items, selectedValue: entryFile });
    if (value !== null) updateOptions({ entryFile: value });
  }

  async function pickHeap() {
    const sizes = [null, ...(heapRange?.sizesMb ?? [])];
    const items = sizes.map((sizeMb) => ({ value: sizeMb ?? AUTOMATIC_HEAP, label: formatHeap(sizeMb) }));
    const value = await menu.open({ title: t('form.heap'), items, selectedValue: heapMb ?? AUTOMATIC_HEAP });
    if (value !== null) updateOptions({ heapMb: value === AUTOMATIC_HEAP ? null : value });
  }

  /** The result replaces `oldDefine`, and any other define of the same name. */
  async function editDefine(oldDefine?: string) {
    const text = await dialogs.prompt({
      title: oldDefine ? t('form.editDefine', splitDartDefine(oldDefine)) : t('form.addDefine'),
      label: t('form.defineLabel'),
      hint: t('form.defineHint'),
      initialValue: oldDefine,
      confirmLabel: t('form.save'),
      isCode: true,
      validate: (value) =>
        dartDefineSchema.safeParse(value.trim()).success ? undefined : t('errors.invalidDefine'),
    });
    if (text === null) return;
    const { name } = splitDartDefine(text.trim());
    const others = dartDefines.filter((other) => other !== oldDefine && splitDartDefine(other).name !== name);
    updateOptions({ dartDefines: [...others, text.trim()].sort() });
  }

  return (
    <>
      <PressableScale
        aria-expanded={isExpanded}
        pressedScale={0.99}
        onPress={() => setIsExpanded(!isExpanded)}
        style={styles.toggle}
      >
        <Text variant="heading">{t('form.advanced')}</Text>
        <Icon icon={isExpanded ? ChevronUp : ChevronDown} color="textTertiary" />
      </PressableScale>
      {isExpanded && (
        <>
          <RowGroup>
            <Row
              icon={FileCode}
              title={t('form.entryFile')}
              subtitle={entryFile}
              hasChevron
              onPress={pickEntryFile}
            />
            <Row
              icon={MemoryStick}
              title={t('form.heap')}
              subtitle={formatHeap(heapMb)}
              hasChevron
              onPress={pickHeap}
            />
            {dartDefines.map((dartDefine) => {
              const { name, value } = splitDartDefine(dartDefine);
              const removeDefine = () =>
                updateOptions({ dartDefines: dartDefines.filter((other) => other !== dartDefine) });
              return (
                <Row
                  key={name}
                  icon={Variable}
                  title={name}
                  subtitle={value}
                  numberOfLines={1}
                  onPress={() => editDefine(dartDefine)}
                  trailing={
                    <IconButton icon={X} label={t('form.removeDefine', { name })} onPress={removeDefine} />
                  }
                />
              );
            })}
            <Row icon={Plus} title={t('form.addDefine')} onPress={() => editDefine()} />
          </RowGroup>
          <Text variant="caption" color="textTertiary">
            {t('form.advancedHint')}
          </Text>
        </>
      )}
    </>
  );
}

const useStyles = createStyles(({ sizes, spacing }) => ({
  toggle: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    minHeight: sizes.touchTarget,
    marginBottom: -spacing.sm,
  },
}));
