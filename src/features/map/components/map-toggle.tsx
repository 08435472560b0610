import List from 'lucide-react-native/icons/list';
import MapIcon from 'lucide-react-native/icons/map';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton } from '../../../components/icon-button';

interface MapToggleProps {
  readonly isMapVisible: boolean;
  readonly onChange: (isMapVisible: boolean) => void;
}

export function MapToggle({ isMapVisible, onChange }: MapToggleProps): ReactElement {
  const { t } = useTranslation('map');
  return (
    <IconButton
      icon={isMapVisible ? List : MapIcon}
      label={t(isMapVisible ? 'showList' : 'showMap')}
      onPress={() => onChange(!isMapVisible)}
    />
  );
}
