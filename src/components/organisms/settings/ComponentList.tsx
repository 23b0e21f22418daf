import WifiOff from 'lucide-react-native/icons/wifi-off';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import { Notice } from '@/components/molecules/Notice';
import { RowGroup } from '@/components/molecules/RowGroup';
import { useIsOnline } from '@/hooks/useIsOnline';
import { useServices } from '@/hooks/useServices';
import type { ComponentId } from '@/services/toolchainComponents/catalog';

import { ComponentRow } from './ComponentRow';

type Props = {
  /** Limits the list to one component. */
  componentId?: ComponentId;
};

export function ComponentList({ componentId }: Props) {
  const { t } = useTranslation('settings');
  const { catalog, store } = useServices().components;
  const states = useStore(store, (state) => state.components);
  const isOnline = useIsOnline();
  const components = catalog.filter(({ id }) => id === (componentId ?? id));
  const isAnyAbsent = components.some(({ id }) => states[id]?.status !== 'installed');

  return (
    <>
      {!isOnline && isAnyAbsent && <Notice tone="warning" icon={WifiOff} message={t('components.offline')} />}
      <RowGroup>
        {components.map((component) => {
          const state = states[component.id];
          return state && <ComponentRow key={component.id} component={component} state={state} />;
        })}
      </RowGroup>
    </>
  );
}
