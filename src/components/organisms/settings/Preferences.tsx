import FolderOpen from 'lucide-react-native/icons/folder-open';
import Languages from 'lucide-react-native/icons/languages';
import SunMoon from 'lucide-react-native/icons/sun-moon';
import Type from 'lucide-react-native/icons/type';
import WrapText from 'lucide-react-native/icons/text-wrap';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import { Button } from '@/components/atoms/Button';
import { Switch } from '@/components/atoms/Switch';
import { Row } from '@/components/molecules/Row';
import { RowGroup } from '@/components/molecules/RowGroup';
import { Stepper } from '@/components/molecules/Stepper';
import { useMenu } from '@/components/overlays/useMenu';
import { useServices } from '@/hooks/useServices';
import { FONT_SIZE_RANGE, type Settings } from '@/services/settings/SettingsService';

import { useErrorToast } from '../common/useErrorToast';
import { FontSample } from './FontSample';

const THEMES = ['system', 'light', 'dark'] as const;
const LOCALES = ['system', 'en', 'ja'] as const;

export function Preferences() {
  const { t } = useTranslation('settings');
  const { settings } = useServices();
  const { theme, locale, fontSize, isWordWrapEnabled, rememberedFileManager } = useStore(settings.store);
  const menu = useMenu();
  const showError = useErrorToast();
  const updateSettings = (changes: Partial<Settings>) =>
    void settings.updateSettings(changes).catch(showError);

  async function chooseTheme() {
    const items = THEMES.map((value) => ({ value, label: t(`theme.${value}`) }));
    const choice = await menu.open({ title: t('theme.title'), items, selectedValue: theme });
    if (choice) updateSettings({ theme: choice });
  }

  async function chooseLocale() {
    const items = LOCALES.map((value) => ({ value, label: t(`locale.${value}`) }));
    const choice = await menu.open({ title: t('locale.title'), items, selectedValue: locale });
    if (choice) updateSettings({ locale: choice });
  }

  return (
    <RowGroup>
      <Row
        hasChevron
        icon={SunMoon}
        title={t('theme.title')}
        value={t(`theme.${theme}`)}
        onPress={chooseTheme}
      />
      <Row
        hasChevron
        icon={Languages}
        title={t('locale.title')}
        value={t(`locale.${locale}`)}
        onPress={chooseLocale}
      />
      <>
        <Row
          icon={Type}
          title={t('fontSize')}
          trailing={
            <Stepper
              {...FONT_SIZE_RANGE}
              label={t('fontSize')}
              value={fontSize}
              onChange={(value) => updateSettings({ fontSize: value })}
            />
          }
        />
        <FontSample fontSize={fontSize} isWrapped={isWordWrapEnabled} />
      </>
      <Row
        icon={WrapText}
        title={t('wordWrap')}
        trailing={
          <Switch
            label={t('wordWrap')}
            value={isWordWrapEnabled}
            onChange={(value) => updateSettings({ isWordWrapEnabled: value })}
          />
        }
      />
      {rememberedFileManager !== null && (
        <Row
          icon={FolderOpen}
          title={t('fileManager.title')}
          subtitle={t('fileManager.subtitle')}
          trailing={
            <Button
              size="small"
              variant="secondary"
              label={t('fileManager.reset')}
              onPress={() => updateSettings({ rememberedFileManager: null })}
            />
          }
        />
      )}
    </RowGroup>
  );
}
