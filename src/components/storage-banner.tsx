import SaveOff from 'lucide-react-native/icons/save-off';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { useServices } from '../core/services';
import { Banner } from './banner';

/** Warns that the latest edits exist only in memory. */
export function StorageBanner(): ReactElement | null {
  const { t } = useTranslation();
  const hasUnsavedKeys = useStore(useServices().unsavedKeysStore, (keys) => keys.length > 0);
  return hasUnsavedKeys ? <Banner icon={SaveOff} message={t('storageFailed')} /> : null;
}
