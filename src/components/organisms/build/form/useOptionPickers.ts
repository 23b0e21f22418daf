import { router } from 'expo-router';
import Bug from 'lucide-react-native/icons/bug';
import KeyRound from 'lucide-react-native/icons/key-round';
import Pencil from 'lucide-react-native/icons/pencil';
import Plus from 'lucide-react-native/icons/plus';
import { useTranslation } from 'react-i18next';

import { useDialogs } from '@/components/overlays/useDialogs';
import { useMenu } from '@/components/overlays/useMenu';
import { useSigningKeys } from '@/hooks/useSigningKeys';
import { routes } from '@/routes';
import { flavorSchema } from '@/services/build/BuildOptions';

import type { BuildFormState } from './BuildFormState';

// Menu values that no key id and no flavor can equal.
const DEBUG_KEY = ':debugKey';
const NEW_KEY = ':newKey';
const NO_FLAVOR = ':noFlavor';
const TYPED_FLAVOR = ':typedFlavor';

/** The sheets that both a row and a check's remedy open. */
export function useOptionPickers({ project, options, choices, updateOptions }: BuildFormState) {
  const { t } = useTranslation('build');
  const menu = useMenu();
  const dialogs = useDialogs();
  const keys = useSigningKeys().data ?? [];
  const isRelease = options.mode === 'release';
  const createKey = () => router.navigate(routes.newSigningKeyForProject(project.id));

  async function pickKey(): Promise<void> {
    const value = await menu.open<string>({
      title: t('form.signingKey'),
      selectedValue: options.signingKeyId ?? (isRelease ? null : DEBUG_KEY),
      items: [
        ...keys.map(({ id, alias, certCN }) => ({
          value: id,
          label: alias,
          subtitle: certCN,
          icon: KeyRound,
        })),
        {
          value: DEBUG_KEY,
          label: t('form.debugKey'),
          subtitle: t('form.debugKeyHint'),
          disabledReason: isRelease ? t('form.debugKeyNotForRelease') : undefined,
          icon: Bug,
        },
        { value: NEW_KEY, label: t('form.newKey'), icon: Plus },
      ],
    });
    if (value === NEW_KEY) createKey();
    else if (value !== null) updateOptions({ signingKeyId: value === DEBUG_KEY ? null : value });
  }

  async function pickFlavor(): Promise<void> {
    const hasFlavors = choices.flavors.length > 0;
    const flavors = new Set([...choices.flavors, ...(options.flavor === null ? [] : [options.flavor])]);
    const value = await menu.open<string>({
      title: t('form.flavor'),
      subtitle: hasFlavors ? t('form.flavorsFound') : t('form.noFlavorsFound'),
      selectedValue: options.flavor ?? NO_FLAVOR,
      items: [
        ...(hasFlavors ? [] : [{ value: NO_FLAVOR, label: t('form.noFlavor') }]),
        ...[...flavors].map((flavor) => ({ value: flavor, label: flavor })),
        { value: TYPED_FLAVOR, label: t('form.typeFlavor'), icon: Pencil },
      ],
    });
    const flavor = value === TYPED_FLAVOR ? await promptForFlavor() : value;
    if (flavor !== null) updateOptions({ flavor: flavor === NO_FLAVOR ? null : flavor.trim() });
  }

  function promptForFlavor(): Promise<string | null> {
    return dialogs.prompt({
      title: t('form.flavor'),
      label: t('form.flavorName'),
      confirmLabel: t('form.save'),
      isCode: true,
      validate: (text) =>
        flavorSchema.safeParse(text.trim()).success ? undefined : t('errors.invalidFlavor'),
    });
  }

  return { keys, createKey, pickKey, pickFlavor };
}
