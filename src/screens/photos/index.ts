export {Photo} from './Photo';
export {PhotoPicker} from './PhotoPicker';
export {PhotoViewer} from './PhotoViewer';
export {useDraftPhotos} from './useDraftPhotos';
