import Cloud from 'lucide-react-native/icons/cloud';
import Images from 'lucide-react-native/icons/images';
import Router from 'lucide-react-native/icons/router';
import Usb from 'lucide-react-native/icons/usb';

export const IMPORT_SOURCES = {
  drive: {
    routeName: 'DriveImport',
    icon: Usb,
    tabLabel: 'USB',
    title: 'USB drive',
    description: 'Or any folder',
  },
  hub: { routeName: 'HubImport', icon: Router, tabLabel: 'Hub', title: 'Hub', description: 'Over Wi-Fi' },
  cloud: {
    routeName: 'CloudImport',
    icon: Cloud,
    tabLabel: 'Cloud',
    title: 'Cloud drive',
    description: 'Stream or copy',
  },
  photos: {
    routeName: 'PhotosImport',
    icon: Images,
    tabLabel: 'Photos',
    title: 'Photos',
    description: 'Any video',
  },
} as const;

export type ImportSource = keyof typeof IMPORT_SOURCES;

export function listImportSources(isPhotosAvailable: boolean): ImportSource[] {
  return (Object.keys(IMPORT_SOURCES) as ImportSource[]).filter(
    (source) => isPhotosAvailable || source !== 'photos',
  );
}
