import ArrowDownWideNarrow from 'lucide-react-native/icons/arrow-down-wide-narrow';
import BadgeCheck from 'lucide-react-native/icons/badge-check';
import Camera from 'lucide-react-native/icons/camera';
import Database from 'lucide-react-native/icons/database';
import Euro from 'lucide-react-native/icons/euro';
import Images from 'lucide-react-native/icons/images';
import ListOrdered from 'lucide-react-native/icons/list-ordered';
import LogOut from 'lucide-react-native/icons/log-out';
import MapIcon from 'lucide-react-native/icons/map';
import MapPin from 'lucide-react-native/icons/map-pin';
import ScanSearch from 'lucide-react-native/icons/scan-search';
import Shapes from 'lucide-react-native/icons/shapes';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import Signpost from 'lucide-react-native/icons/signpost';
import Smartphone from 'lucide-react-native/icons/smartphone';
import Star from 'lucide-react-native/icons/star';
import Store from 'lucide-react-native/icons/store';
import Type from 'lucide-react-native/icons/type';

/** The layout of each Information page. `lead` and `name` are keys of `information.sections`. */
export const INFORMATION_TOPICS = {
  ranking: {
    icon: ListOrdered,
    lead: 'placement',
    sections: [
      { name: 'eligibility', icon: BadgeCheck },
      { name: 'order', icon: ArrowDownWideNarrow },
      { name: 'prices', icon: Euro },
      { name: 'ratings', icon: Star },
    ],
  },
  privacy: {
    icon: ShieldCheck,
    lead: 'tracking',
    sections: [
      { name: 'guests', icon: Smartphone },
      { name: 'photos', icon: Camera },
      { name: 'training', icon: ScanSearch },
      { name: 'position', icon: MapPin },
      { name: 'sharing', icon: Store },
      { name: 'leaving', icon: LogOut },
    ],
  },
  credits: {
    icon: Database,
    lead: 'openWork',
    sections: [
      { name: 'postcodes', icon: Signpost },
      { name: 'towns', icon: MapPin },
      { name: 'map', icon: MapIcon },
      { name: 'model', icon: ScanSearch },
      { name: 'trainingPhotos', icon: Images },
      { name: 'typefaces', icon: Type },
      { name: 'icons', icon: Shapes },
    ],
  },
} as const;
